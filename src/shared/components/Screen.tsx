import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToastClearance } from "../hooks/useToastClearance";
import { createThemedStyles } from "../styles/ThemeProvider";
import { spacing } from "../styles/tokens";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { ScrollContent } from "./ScrollContent";

interface ScreenProps {
  /** Fixed above the content: an `AppBar` or a `TabHeader`, and any tabs. */
  header?: ReactNode;
  /** Scrolls with the content: a `HeroHeader`. */
  hero?: ReactNode;
  /** Fixed below the content and above the keyboard: the main action. */
  footer?: ReactNode;
  /** False when `children` is a list or a map that fills the screen without padding. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  header,
  hero,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  useToastClearance(footerHeight);

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <FocusedStatusBar isOnDarkBackground={Boolean(hero)} />
      <View style={[{ height: insets.top }, Boolean(hero) && styles.heroStatusBar]} />
      {header}
      {isScrollable ? (
        <ScrollContent
          hero={hero}
          paddingTop={spacing.xs}
          footerHeight={footerHeight}
          onRefresh={onRefresh}
        >
          {children}
        </ScrollContent>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  heroStatusBar: { backgroundColor: colors.heroStart },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}));
