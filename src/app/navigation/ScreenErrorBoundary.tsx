import { Component, type PropsWithChildren, type ReactNode } from "react";

import { AppBar } from "../../shared/components/AppBar";
import { LoadErrorView } from "../../shared/components/LoadErrorView";
import { Screen } from "../../shared/components/Screen";
import { i18n } from "../../shared/i18n/i18n";
import { logWarning } from "../../shared/utils/logger";
import { navigationRef } from "./navigationRef";

/** Confines a rendering error to its screen, so that the rest of the app stays usable. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override componentDidCatch(error: unknown): void {
    logWarning("screen_render_failed", error);
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen header={navigationRef.canGoBack() && <AppBar title={i18n.t("common.appName")} />}>
        <LoadErrorView error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}
