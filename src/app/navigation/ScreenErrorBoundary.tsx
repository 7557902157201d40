import { Component, type PropsWithChildren, type ReactNode } from "react";

import { LoadErrorView } from "../../shared/components/LoadErrorView";
import { Screen } from "../../shared/components/Screen";

/** Confines a rendering error to its screen, so that the rest of the app stays usable. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen>
        <LoadErrorView error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}
