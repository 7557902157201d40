import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "../navigation/useAppNavigation";
import { sizes, spacing } from "../styles/tokens";
import { AppText } from "./AppText";
import { IconButton, type IconButtonProps } from "./IconButton";

// The bar does not scroll, and larger titles would break inside a word between its buttons.
const MAX_FONT_SCALE = 1.3;

interface AppBarProps {
  title: string;
  subtitle?: string;
  variant?: "surface" | "hero";
  /** `close` for a form, `back` for a page. */
  navigationIcon?: "back" | "close";
  /** Replaces the default, which returns to the previous screen. */
  onNavigate?: () => void;
  action?: IconButtonProps;
}

export function AppBar({
  title,
  subtitle,
  variant = "surface",
  navigationIcon = "back",
  onNavigate,
  action,
}: AppBarProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isHero = variant === "hero";

  return (
    <View style={styles.bar}>
      <IconButton
        variant={variant}
        icon={navigationIcon === "back" ? "chevron-back" : "close"}
        label={t(`common.${navigationIcon}`)}
        onPress={onNavigate ?? navigation.goBack}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title3"
          align="center"
          color={isHero ? "onHero" : "text"}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="label"
            align="center"
            color={isHero ? "onHeroSecondary" : "textSecondary"}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.action}>{action && <IconButton variant={variant} {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  action: { width: sizes.touchTarget },
});
