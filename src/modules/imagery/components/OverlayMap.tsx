import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import {
  useOverlay,
  type OverlayLayer,
  type OverlayReference,
} from "../../../domain/imagery/useOverlay";
import { AppMap } from "../../../shared/components/map/AppMap";
import { MapLabel } from "../../../shared/components/map/MapLabel";
import { MapLegend } from "../../../shared/components/map/MapLegend";
import type { MapViewProps } from "../../../shared/device/map";
import { spacing } from "../../../shared/styles/tokens";
import { computeBounds } from "../../../shared/utils/geometry";
import { BOUNDARY_STYLES } from "../../fields/components/boundaryStyles";

const PADDING = { top: spacing.sm, bottom: 52 };
const BOUNDS_MARGIN_RATIO = 0.09;
const LAYER_RAMPS = { health: "vegetation", water_stress: "waterStress" } as const;

interface OverlayMapProps extends Pick<MapViewProps, "shapes" | "markers"> {
  field: Field;
  /** Undefined draws the boundary alone. */
  overlay: OverlayReference | undefined;
  layer: OverlayLayer;
}

export function useMapHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width * 0.8, height * 0.4));
}

export function OverlayMap({ field, overlay, layer, shapes = [], markers }: OverlayMapProps) {
  const { t } = useTranslation();
  const height = useMapHeight();
  const { image, hasFailed } = useOverlay(overlay, layer);
  const boundary = { id: "boundary", points: field.polygon, ...BOUNDARY_STYLES.outline };

  return (
    <AppMap
      // A redraw needs a new camera.
      key={field.areaHa}
      accessibilityLabel={t(`imagery.map.${layer}.label`, { name: field.name })}
      mapType="satellite"
      initialBounds={computeBounds(field.polygon, BOUNDS_MARGIN_RATIO)}
      isInteractive={false}
      padding={PADDING}
      imageOverlays={image ? [image] : []}
      shapes={[boundary, ...shapes]}
      markers={markers}
      style={{ height }}
    >
      {hasFailed && (
        <View style={[styles.legend, styles.notice]}>
          <MapLabel icon="image-outline" text={t("imagery.map.imageUnavailable")} />
        </View>
      )}
      {overlay && !hasFailed && (
        <MapLegend
          ramp={LAYER_RAMPS[layer]}
          minLabel={t(`imagery.map.${layer}.min`)}
          maxLabel={t(`imagery.map.${layer}.max`)}
          style={styles.legend}
        />
      )}
    </AppMap>
  );
}

const styles = StyleSheet.create({
  legend: { position: "absolute", left: spacing.lg, right: spacing.lg, bottom: spacing.md },
  notice: { alignItems: "center" },
});
