import { View } from "react-native";

import { MapLabel } from "../../../shared/components/map/MapLabel";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii } from "../../../shared/styles/tokens";

export const ZONE_CALLOUT_SIZE = { width: 180, height: 64 };

/** A label whose pointer ends at the bottom centre. */
export function ZoneCallout({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.callout}>
      <MapLabel icon="warning" text={text} />
      <View style={styles.pointer} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  callout: { ...ZONE_CALLOUT_SIZE, alignItems: "center", justifyContent: "flex-end" },
  pointer: { width: 2, height: 22, backgroundColor: colors.mapLabel },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.mapLabel },
}));
