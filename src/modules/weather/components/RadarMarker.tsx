import { View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";

const HALO_SIZE = 36;
const LABEL_WIDTH = 130;

// An equal space opposite the label keeps the dot on the coordinate.
export const RADAR_MARKER_SIZE = { width: HALO_SIZE + 2 * LABEL_WIDTH, height: HALO_SIZE };

export function RadarMarker({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
      <AppText
        variant="label"
        weight="semibold"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {name}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    ...RADAR_MARKER_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: LABEL_WIDTH,
  },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: `${colors.accent}47`,
  },
  dot: {
    flex: 1,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.mapLabel,
    backgroundColor: colors.accent,
  },
  name: {
    flexShrink: 1,
    overflow: "hidden",
    paddingHorizontal: 6,
    borderRadius: spacing.sm,
    backgroundColor: colors.mapLabel,
  },
}));
