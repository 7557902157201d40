import { View } from "react-native";

import { createThemedStyles } from "../../styles/ThemeProvider";
import { radii, spacing } from "../../styles/tokens";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

/** A dark pill that stays legible over any map. */
export function MapLabel({ icon, text }: { icon?: IconName; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} size={16} color="accent" />}
      <AppText
        variant="label"
        weight="semibold"
        color="onHero"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.mapLabel,
  },
  text: { flexShrink: 1 },
}));
