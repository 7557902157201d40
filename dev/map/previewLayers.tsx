import {
  divIcon,
  imageOverlay,
  latLngBounds,
  marker as createMarker,
  polygon,
  tileLayer,
  type LatLngBounds,
  type Layer,
  type Map as LeafletMap,
} from "leaflet";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { createPortal } from "react-dom";

import type {
  MapImageOverlay,
  MapMarker,
  MapShape,
  MapTileLayer,
} from "../../src/shared/device/map";
import type { Bounds, Coordinate } from "../../src/shared/utils/geometry";

export function toLatLngBounds({ south, west, north, east }: Bounds): LatLngBounds {
  return latLngBounds([south, west], [north, east]);
}

function useLayer(map: LeafletMap, layer: Layer): void {
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

export function PreviewShape({ map, shape }: { map: LeafletMap; shape: MapShape }) {
  const { points, strokeColor, strokeWidth, fillColor } = shape;
  const layer = useMemo(
    () =>
      polygon(points, {
        color: strokeColor,
        weight: strokeWidth,
        fillColor,
        fillOpacity: fillColor ? 1 : 0,
        interactive: false,
      }),
    [points, strokeColor, strokeWidth, fillColor],
  );
  useLayer(map, layer);
  return null;
}

export function PreviewImageOverlay({
  map,
  overlay,
}: {
  map: LeafletMap;
  overlay: MapImageOverlay;
}) {
  const { south, west, north, east } = overlay.bounds;
  const layer = useMemo(
    () => imageOverlay(overlay.uri, toLatLngBounds({ south, west, north, east })),
    [overlay.uri, south, west, north, east],
  );
  useLayer(map, layer);
  return null;
}

export function PreviewTileLayer({ map, tiles }: { map: LeafletMap; tiles: MapTileLayer }) {
  const layer = useMemo(() => tileLayer(tiles.urlTemplate), [tiles.urlTemplate]);
  useLayer(map, layer);
  return null;
}

export function PreviewMarker({ map, marker }: { map: LeafletMap; marker: MapMarker }) {
  const {
    coordinate: { lat, lng },
    width,
    height,
    anchor,
    zIndex = 0,
    accessibilityLabel,
  } = marker;
  const isDraggable = Boolean(marker.onDragEnd);
  const isInteractive = isDraggable || Boolean(marker.onPress);
  const [element] = useState(() => document.createElement("div"));
  const handlePress = useEffectEvent(() => marker.onPress?.());
  const handleDragEnd = useEffectEvent((position: Coordinate) =>
    marker.onDragEnd?.({ lat: position.lat, lng: position.lng }),
  );

  useEffect(() => {
    const layer = createMarker([lat, lng], {
      icon: divIcon({
        html: element,
        className: "marker",
        iconSize: [width, height],
        iconAnchor: [width / 2, anchor === "bottom" ? height : height / 2],
      }),
      draggable: isDraggable,
      interactive: isInteractive,
      keyboard: isInteractive,
      autoPanOnFocus: false,
      zIndexOffset: zIndex * 1000,
    });
    layer.on("click", () => handlePress());
    layer.on("dragend", () => handleDragEnd(layer.getLatLng()));
    layer.addTo(map);
    if (accessibilityLabel) {
      layer.getElement()?.setAttribute("role", isInteractive ? "button" : "img");
      layer.getElement()?.setAttribute("aria-label", accessibilityLabel);
    }
    return () => void layer.remove();
  }, [
    map,
    element,
    lat,
    lng,
    width,
    height,
    anchor,
    zIndex,
    accessibilityLabel,
    isDraggable,
    isInteractive,
  ]);

  return createPortal(marker.content, element);
}
