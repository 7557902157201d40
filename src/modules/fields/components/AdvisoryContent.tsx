import type { PropsWithChildren, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { PullToRefresh } from "../../../shared/components/PullToRefresh";
import { useIsShortWindow } from "../../../shared/hooks/useIsShortWindow";
import { spacing } from "../../../shared/styles/tokens";
import { AdvisoryBanner } from "./AdvisoryBanner";

interface AdvisoryContentProps {
  ref?: Ref<ScrollView>;
  /** A map, edge to edge above the cards. */
  hero?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** The scrolling part of an advisory tab. On a short window the banner scrolls with it. */
export function AdvisoryContent({
  ref,
  hero,
  onRefresh,
  children,
}: PropsWithChildren<AdvisoryContentProps>) {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.container}
    >
      {isShortWindow && <AdvisoryBanner />}
      {hero}
      <View style={styles.cards}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  cards: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
