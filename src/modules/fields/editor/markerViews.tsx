import { View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, sizes, spacing } from "../../../shared/styles/tokens";

export type CornerState = "idle" | "last" | "selected";

export function CornerHandle({ state }: { state: CornerState }) {
  const styles = useStyles();
  return (
    <View style={[styles.target, state === "selected" && styles.halo]}>
      <View style={[styles.corner, state !== "idle" && styles.activeCorner]} />
    </View>
  );
}

export function EdgeLabel({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.edgeLabel}>
      <AppText variant="label" weight="semibold" color="onHero" maxFontSizeMultiplier={1}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  halo: { borderWidth: 2, borderColor: colors.onHero, backgroundColor: colors.heroBorder },
  corner: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.onHero,
    backgroundColor: colors.brand,
  },
  activeCorner: { width: 28, height: 28, backgroundColor: colors.accent },
  edgeLabel: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.mapLabel,
  },
}));
