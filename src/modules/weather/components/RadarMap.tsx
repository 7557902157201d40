import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Field } from "../../../domain/fields/useFields";
import { useRadar } from "../../../domain/weather/useRadar";
import { useRadarPlayback } from "../../../domain/weather/useRadarPlayback";
import { AppText } from "../../../shared/components/AppText";
import { AppMap } from "../../../shared/components/map/AppMap";
import { MapLabel } from "../../../shared/components/map/MapLabel";
import { MapLegend } from "../../../shared/components/map/MapLegend";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { computeBounds, computeBoundsAround, computeCenter } from "../../../shared/utils/geometry";
import { useOverlappingLayers } from "../../fields/components/useOverlappingLayers";
import { RADAR_MARKER_SIZE, RadarMarker } from "./RadarMarker";
import { RadarTimeline } from "./RadarTimeline";

const MAP_HEIGHT = 260;
const VIEW_RADIUS_METERS = 70_000;
const MAP_PADDING = { top: 0, bottom: sizes.touchTarget + spacing.sm };

export function RadarMap({ field }: { field: Field }) {
  const { t } = useTranslation();
  const { data: radar, isPending } = useRadar();
  const frames = radar?.frames ?? [];
  const isMotionReduced = useReducedMotion();
  const playback = useRadarPlayback({
    frameCount: frames.length,
    shouldAutoplay: !isMotionReduced,
  });
  const tileUrl = frames[playback.frameIndex]?.tileUrl;
  const tileLayers = useOverlappingLayers(tileUrl ? { id: tileUrl, urlTemplate: tileUrl } : null);
  const center = computeCenter(computeBounds(field.polygon));
  const [firstColor, secondColor, ...otherColors] = radar?.source.legendColors ?? [];

  return (
    <>
      <AppMap
        // A redrawn field needs new initial bounds.
        key={`${center.lat},${center.lng}`}
        accessibilityLabel={t("weather.radar.mapLabel", { name: field.name })}
        mapType="darkStreets"
        isInteractive={false}
        initialBounds={computeBoundsAround(center, VIEW_RADIUS_METERS)}
        maxZoom={radar?.source.maxZoom}
        padding={MAP_PADDING}
        markers={[
          {
            id: field.id,
            coordinate: center,
            ...RADAR_MARKER_SIZE,
            content: <RadarMarker name={field.name} />,
            contentKey: field.name,
          },
        ]}
        tileLayers={tileLayers}
        style={styles.map}
      >
        <View style={styles.overlay}>
          {frames.length > 0 && firstColor && secondColor && (
            <MapLegend
              ramp={[firstColor, secondColor, ...otherColors]}
              minLabel={t("weather.radar.light")}
              maxLabel={t("weather.radar.heavy")}
              style={styles.legend}
            />
          )}
          {frames.length > 0 && <RadarTimeline frames={frames} playback={playback} />}
          {frames.length === 0 && (
            <View style={styles.notice}>
              <MapLabel
                icon="rainy"
                text={t(isPending ? "common.loading" : "weather.radar.unavailable")}
              />
            </View>
          )}
        </View>
      </AppMap>
      {radar && (
        <AppText variant="caption" color="textSecondary" align="right" style={styles.source}>
          {t(`weather.radar.${radar.source.isEstimate ? "estimateSource" : "radarSource"}`, {
            name: radar.source.name,
          })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  overlay: {
    flex: 1,
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: "box-none",
  },
  legend: { alignSelf: "flex-end", paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  notice: { alignItems: "center" },
  source: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, marginBottom: -spacing.xs },
});
