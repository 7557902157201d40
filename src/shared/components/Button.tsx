import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { ColorName } from "../styles/colors";
import { useTheme } from "../styles/ThemeProvider";
import { radii, sizes, spacing } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "brand" | "danger" | "text" | "dangerText";

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
  primary: { background: "primary", content: "onPrimary" },
  secondary: { background: "primaryTint", content: "primary" },
  // For gold cards, which keep their colour in the dark theme.
  brand: { background: "brand", content: "onHero" },
  danger: { background: "danger", content: "onPrimary" },
  text: { content: "primary" },
  dangerText: { content: "danger" },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  const contentColor = isDisabled ? "textSecondary" : content;
  const backgroundColor = background && colors[isDisabled ? "surfaceMuted" : background];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (isCompact || !background) && styles.compact,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <AppText weight="semibold" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
