import { useWindowDimensions } from "react-native";

import { createThemedStyles } from "../styles/ThemeProvider";
import { radii, shadows, sizes, spacing } from "../styles/tokens";
import { playHaptic } from "../utils/haptics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Leave undefined for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  /** Adds a shadow, for a chip over a map. */
  isFloating?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, isFloating, onPress }: ChipProps) {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().width - 2 * spacing.lg;
  const displayedIcon = isSelected ? "checkmark" : icon;

  function handlePress() {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.chip,
        { maxWidth },
        isSelected && styles.selected,
        isFloating && styles.floating,
      ]}
    >
      {displayedIcon && (
        <Icon name={displayedIcon} size={20} color={isSelected ? "onPrimary" : "primary"} />
      )}
      <AppText
        weight="semibold"
        color={isSelected ? "onPrimary" : "text"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  floating: { boxShadow: shadows.floating },
  label: { flexShrink: 1 },
}));
