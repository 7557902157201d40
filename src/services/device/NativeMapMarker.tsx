import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";

import type { MapMarker } from "../../shared/device/map";
import { useTheme } from "../../shared/styles/ThemeProvider";
import { fromLatLng, toLatLng } from "./mapCoordinates";

// While tracking is on, Android redraws the marker every 40 ms.
const TRACKING_DURATION_MS = 500;

export function NativeMapMarker({ marker }: { marker: MapMarker }) {
  const { width, height, onDragEnd } = marker;
  const { isDark } = useTheme();
  const contentKey = `${marker.contentKey}/${isDark}`;
  const [drawnContentKey, setDrawnContentKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnContentKey(contentKey), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      anchor={{ x: 0.5, y: marker.anchor === "bottom" ? 1 : 0.5 }}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={drawnContentKey !== contentKey}
      // iOS only: on Android every marker consumes the taps on it.
      tappable={Boolean(marker.onPress ?? onDragEnd)}
      draggable={Boolean(onDragEnd)}
      onDragEnd={(event) => onDragEnd?.(fromLatLng(event.nativeEvent.coordinate))}
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false} style={[styles.content, { width, height }]}>
        {marker.content}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", justifyContent: "center" },
});
