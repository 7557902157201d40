import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import {
  useOverlay,
  type OverlayLayer,
  type OverlayReference,
} from "../../../domain/imagery/useOverlay";
import { Chip } from "../../../shared/components/Chip";
import { AppMap } from "../../../shared/components/map/AppMap";
import { MapLabel } from "../../../shared/components/map/MapLabel";
import { MapLegend } from "../../../shared/components/map/MapLegend";
import type { MapHandle, MapViewProps } from "../../../shared/device/map";
import { spacing } from "../../../shared/styles/tokens";
import { computeBounds, type Bounds } from "../../../shared/utils/geometry";
import { BOUNDARY_STYLES } from "../../fields/components/boundaryStyles";
import { useOverlappingLayers } from "../../fields/components/useOverlappingLayers";

const PADDING = { top: spacing.sm, bottom: 52 };
const BOUNDS_MARGIN_RATIO = 0.09;
const LAYER_RAMPS = { health: "vegetation", water_stress: "waterStress" } as const;

interface OverlayMapProps extends Pick<MapViewProps, "shapes" | "markers"> {
  field: Field;
  /** Undefined draws the boundary alone. */
  overlay: OverlayReference | undefined;
  layer: OverlayLayer;
  /** Shows a part of the field, and a button that returns to all of it. */
  zoom?: { bounds: Bounds; onReset: () => void };
}

export function useMapHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width * 0.8, height * 0.4));
}

export function OverlayMap({ field, overlay, layer, shapes = [], markers, zoom }: OverlayMapProps) {
  const { t } = useTranslation();
  const height = useMapHeight();
  const { image, hasFailed } = useOverlay(overlay, layer);
  const boundary = { id: "boundary", points: field.polygon, ...BOUNDARY_STYLES.outline };
  const imageOverlays = useOverlappingLayers(image);
  const mapRef = useRef<MapHandle>(null);
  const bounds = zoom?.bounds ?? computeBounds(field.polygon, BOUNDS_MARGIN_RATIO);
  const { south, west, north, east } = bounds;
  const isInitialCameraRef = useRef(true);

  useEffect(() => {
    // A phone would animate the move to the bounds that the map starts on.
    if (!isInitialCameraRef.current) mapRef.current?.fitBounds({ south, west, north, east });
    isInitialCameraRef.current = false;
  }, [south, west, north, east]);

  function renderFooter() {
    if (zoom) {
      return (
        <View style={[styles.footer, styles.resetButton]}>
          <Chip
            isFloating
            icon="mci:magnify-minus-outline"
            label={t("imagery.map.showWholeField")}
            onPress={zoom.onReset}
          />
        </View>
      );
    }
    if (hasFailed) {
      return (
        <View style={[styles.footer, styles.notice]}>
          <MapLabel icon="image-outline" text={t("imagery.map.imageUnavailable")} />
        </View>
      );
    }
    return (
      overlay && (
        <MapLegend
          ramp={LAYER_RAMPS[layer]}
          minLabel={t(`imagery.map.${layer}.min`)}
          maxLabel={t(`imagery.map.${layer}.max`)}
          style={styles.footer}
        />
      )
    );
  }

  return (
    <AppMap
      ref={mapRef}
      accessibilityLabel={t(`imagery.map.${layer}.label`, { name: field.name })}
      mapType="satellite"
      initialBounds={bounds}
      isInteractive={false}
      padding={PADDING}
      imageOverlays={imageOverlays}
      shapes={[boundary, ...shapes]}
      markers={markers}
      style={{ height }}
    >
      {renderFooter()}
    </AppMap>
  );
}

const styles = StyleSheet.create({
  footer: { position: "absolute", left: spacing.lg, right: spacing.lg, bottom: spacing.md },
  resetButton: { alignItems: "flex-end", bottom: spacing.sm },
  notice: { alignItems: "center" },
});
