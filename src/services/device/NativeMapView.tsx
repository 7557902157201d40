import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Overlay, Polygon, Polyline, PROVIDER_GOOGLE, UrlTile } from "react-native-maps";

import type { MapShape, MapViewProps } from "../../shared/device/map";
import { darkColors } from "../../shared/styles/colors";
import { durations } from "../../shared/styles/tokens";
import { fromLatLng, fromRegion, toLatLng, toRegion } from "./mapCoordinates";
import { NativeMapMarker } from "./NativeMapMarker";

const LIGHT_MAP_STYLE = [{ featureType: "poi", stylers: [{ visibility: "off" }] }];
const DARK_MAP_STYLE = [
  { elementType: "geometry", stylers: [{ color: darkColors.surface }] },
  { elementType: "labels.text.fill", stylers: [{ color: darkColors.textSecondary }] },
  { elementType: "labels.text.stroke", stylers: [{ color: darkColors.background }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: darkColors.border }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: darkColors.infoTint }] },
  ...LIGHT_MAP_STYLE,
];

function NativeMapShape({ points, strokeColor, strokeWidth, fillColor = "transparent" }: MapShape) {
  const shapeProps = {
    coordinates: points.map(toLatLng),
    strokeColor,
    strokeWidth,
    tappable: false,
    zIndex: 2,
  };
  // A Polygon with fewer than three points crashes the native map.
  if (points.length >= 3) return <Polygon {...shapeProps} fillColor={fillColor} />;
  return points.length === 2 ? <Polyline {...shapeProps} /> : null;
}

export function NativeMapView({
  ref,
  mapType,
  initialBounds,
  isInteractive = true,
  maxZoom,
  padding,
  shapes,
  markers,
  imageOverlays,
  tileLayers,
  onPress,
  onBoundsChange,
  onTilesLoad,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [cameraTarget, setCameraTarget] = useState({ bounds: initialBounds, durationMs: 1 });

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => setCameraTarget({ bounds, durationMs: durations.sheet }),
  }));

  // The native map drops camera moves and padding that arrive before it is ready.
  useEffect(() => {
    if (!isReady) return;
    mapRef.current?.animateToRegion(toRegion(cameraTarget.bounds), cameraTarget.durationMs);
  }, [isReady, cameraTarget]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      mapType={mapType === "satellite" ? "hybrid" : "standard"}
      // Android would follow the system's dark mode, not the app's theme.
      userInterfaceStyle="light"
      customMapStyle={mapType === "darkStreets" ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      initialRegion={toRegion(initialBounds)}
      mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
      maxZoomLevel={maxZoom}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoad}
      onRegionChangeComplete={(region) => onBoundsChange?.(fromRegion(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press") onPress?.(fromLatLng(nativeEvent.coordinate));
      }}
    >
      {tileLayers?.map(({ id, urlTemplate }) => (
        <UrlTile key={id} urlTemplate={urlTemplate} zIndex={1} />
      ))}
      {imageOverlays?.map(({ id, uri, bounds }) => (
        <Overlay
          key={id}
          image={{ uri }}
          bounds={[
            [bounds.north, bounds.east],
            [bounds.south, bounds.west],
          ]}
        />
      ))}
      {shapes?.map((shape) => (
        <NativeMapShape key={shape.id} {...shape} />
      ))}
      {markers?.map((marker) => (
        <NativeMapMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
