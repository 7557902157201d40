import { View } from "react-native";

import { MapLabel } from "../../../shared/components/map/MapLabel";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii } from "../../../shared/styles/tokens";
import type { Coordinate } from "../../../shared/utils/geometry";

export const ZONE_CALLOUT_SIZE = { width: 210, height: 128 };

const DOT_SIZE = 8;

interface ZoneCalloutProps {
  text: string;
  zoneCenter: Coordinate;
  fieldCenter: Coordinate;
}

/** Points at its own centre. The label leans towards `fieldCenter`, so the map does not clip it. */
export function ZoneCallout({ text, zoneCenter, fieldCenter }: ZoneCalloutProps) {
  const styles = useStyles();
  const flexDirection = zoneCenter.lat > fieldCenter.lat ? "column-reverse" : "column";
  const alignSelf = zoneCenter.lng > fieldCenter.lng ? "flex-start" : "flex-end";
  return (
    <View style={[styles.callout, { flexDirection }]}>
      <View style={{ alignSelf }}>
        <MapLabel icon="warning" text={text} />
      </View>
      <View style={styles.pointer} />
      <View style={styles.dot} />
      <View style={styles.emptyHalf} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  callout: { ...ZONE_CALLOUT_SIZE, alignItems: "center", justifyContent: "flex-end" },
  pointer: { width: 2, height: 22, backgroundColor: colors.mapLabel },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.mapLabel,
  },
  emptyHalf: { height: (ZONE_CALLOUT_SIZE.height - DOT_SIZE) / 2 },
}));
