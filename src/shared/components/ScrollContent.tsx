import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing } from "../styles/tokens";
import { PullToRefresh } from "./PullToRefresh";

// Room for the rest of the focused input and its error message.
const KEYBOARD_CLEARANCE = 64;

interface ScrollContentProps {
  /** Edge to edge above the padded content: a `HeroHeader` or a map. */
  hero?: ReactNode;
  paddingTop?: number;
  /** The height of what stays above the keyboard. */
  footerHeight?: number;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling column of cards of a screen or of a tab inside one. */
export function ScrollContent({
  hero,
  paddingTop = spacing.md,
  footerHeight = 0,
  onRefresh,
  children,
}: PropsWithChildren<ScrollContentProps>) {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      {hero}
      <View style={[styles.content, { paddingTop }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
