import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import type { Observation, ProblemZone } from "../../../domain/imagery/observations";
import type { MapMarker, MapShape } from "../../../shared/device/map";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { sizes } from "../../../shared/styles/tokens";
import { computeBounds, computeBoundsAround, type Bounds } from "../../../shared/utils/geometry";
import { OverlayMap } from "./OverlayMap";
import { ZoneNumber } from "./ZoneNumber";

// A zone can be five 10 m pixels. Closer than this, the map shows nothing to find it by.
const MIN_VIEW_RADIUS_METERS = 40;
const VIEW_MARGIN_RATIO = 0.3;

interface ZoneMapProps {
  field: Field;
  observation: Observation;
  selectedZone: ProblemZone | undefined;
  onSelectZone: (zoneIndex: number) => void;
  onClearSelection: () => void;
}

function computeViewBounds({ polygon, center }: ProblemZone): Bounds {
  const { south, west, north, east } = computeBoundsAround(center, MIN_VIEW_RADIUS_METERS);
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  return computeBounds([...polygon, ...corners], VIEW_MARGIN_RATIO);
}

export function ZoneMap({
  field,
  observation,
  selectedZone,
  onSelectZone,
  onClearSelection,
}: ZoneMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { date, overlay, problemZones } = observation;
  const shapes = problemZones.map((zone, index): MapShape => ({
    id: `${date}-${index}`,
    points: zone.polygon,
    strokeColor: colors.mapLabel,
    strokeWidth: zone === selectedZone ? 4 : 2,
  }));
  const markers = problemZones.map((zone, index): MapMarker => ({
    id: `${date}-${index}`,
    // Above the northernmost corner, the number does not cover a small zone.
    coordinate: zone.polygon.reduce((top, point) => (point.lat > top.lat ? point : top)),
    anchor: "bottom",
    content: (
      <View style={styles.target}>
        <ZoneNumber number={index + 1} />
      </View>
    ),
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    accessibilityLabel: t("imagery.problems.zone", { number: index + 1 }),
    onPress: () => onSelectZone(index),
  }));

  return (
    <OverlayMap
      field={field}
      overlay={overlay}
      layer="health"
      shapes={shapes}
      markers={markers}
      zoom={selectedZone && { bounds: computeViewBounds(selectedZone), onReset: onClearSelection }}
    />
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: "flex-end" },
});
