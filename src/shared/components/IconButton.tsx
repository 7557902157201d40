import { ActivityIndicator } from "react-native";

import { createThemedStyles, useTheme } from "../styles/ThemeProvider";
import { radii, shadows, sizes } from "../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "surface" | "hero" | "floating";
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  isLoading,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = variant === "hero" ? "onHero" : "text";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  surface: { backgroundColor: colors.surface },
  hero: { backgroundColor: colors.heroControl, borderColor: colors.heroBorder },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  disabled: { opacity: 0.4 },
}));
