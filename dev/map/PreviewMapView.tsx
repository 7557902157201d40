import "leaflet/dist/leaflet.css";

import { map as createMap, type Map as LeafletMap } from "leaflet";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";

import type { MapViewProps } from "../../src/shared/device/map";
import type { Coordinate } from "../../src/shared/utils/geometry";
import { PreviewBaseLayer } from "./PreviewBaseLayer";
import {
  PreviewImageOverlay,
  PreviewMarker,
  PreviewShape,
  PreviewTileLayer,
  toLatLngBounds,
} from "./previewLayers";

const DEFAULT_MAX_ZOOM = 20;
// The preview's status bar samples the background, and Leaflet's is light in both themes.
const CONTAINER_STYLE = { background: "none" };

/** The stand-in for Google Maps. End-to-end tests read its `data-bounds` attribute. */
export function PreviewMapView({
  ref,
  mapType,
  initialBounds,
  isInteractive = true,
  maxZoom = DEFAULT_MAX_ZOOM,
  padding = { top: 0, bottom: 0 },
  shapes,
  markers,
  imageOverlays,
  tileLayers,
  onPress,
  onBoundsChange,
  onTilesLoad,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const fittedTopPaddingRef = useRef(padding.top);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [cameraTarget, setCameraTarget] = useState({ bounds: initialBounds });

  useImperativeHandle(ref, () => ({ fitBounds: (bounds) => setCameraTarget({ bounds }) }));

  const handlePress = useEffectEvent(({ lat, lng }: Coordinate) => onPress?.({ lat, lng }));
  const fitCameraTarget = useEffectEvent((leafletMap: LeafletMap) => {
    fittedTopPaddingRef.current = padding.top;
    leafletMap.fitBounds(toLatLngBounds(cameraTarget.bounds), {
      animate: false,
      paddingTopLeft: [0, padding.top],
      paddingBottomRight: [0, padding.bottom],
    });
  });
  // As on phones, the reported bounds exclude the padding.
  const reportBounds = useEffectEvent((leafletMap: LeafletMap) => {
    const { x: width, y: height } = leafletMap.getSize();
    const { lat: north, lng: west } = leafletMap.containerPointToLatLng([0, padding.top]);
    const { lat: south, lng: east } = leafletMap.containerPointToLatLng([
      width,
      height - padding.bottom,
    ]);
    const bounds = { south, west, north, east };
    leafletMap.getContainer().setAttribute("data-bounds", JSON.stringify(bounds));
    onBoundsChange?.(bounds);
  });

  useEffect(() => {
    const container = containerRef.current!;
    const leafletMap = createMap(container, {
      attributionControl: false,
      zoomControl: false,
      zoomSnap: 0,
      zoomAnimation: false,
      fadeAnimation: false,
      keyboard: false,
      // Leaflet's own resize handler fires `moveend` from a timer that outlives the map.
      trackResize: false,
      doubleClickZoom: false,
      minZoom: 4,
      maxZoom: DEFAULT_MAX_ZOOM,
      dragging: isInteractive,
      scrollWheelZoom: isInteractive,
      touchZoom: isInteractive,
    });
    leafletMap.on("click", (event) => handlePress(event.latlng));
    leafletMap.on("moveend", () => reportBounds(leafletMap));
    fitCameraTarget(leafletMap);
    // A screen below the top of the stack has no size.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      leafletMap.invalidateSize();
      setMap(leafletMap);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    map?.setMaxZoom(maxZoom);
  }, [map, maxZoom]);

  useEffect(() => {
    if (map) fitCameraTarget(map);
  }, [map, cameraTarget]);

  // A phone's map becomes ready after the layout that measures its header. This one may not.
  useEffect(() => {
    if (map && fittedTopPaddingRef.current === 0 && padding.top > 0) fitCameraTarget(map);
  }, [map, padding.top]);

  return (
    <>
      <div ref={containerRef} className="preview-map" style={CONTAINER_STYLE} data-testid="map" />
      {map && (
        <>
          <PreviewBaseLayer map={map} mapType={mapType} onLoad={onTilesLoad} />
          {tileLayers?.map((tiles) => (
            <PreviewTileLayer key={tiles.id} map={map} tiles={tiles} />
          ))}
          {imageOverlays?.map((overlay) => (
            <PreviewImageOverlay key={overlay.id} map={map} overlay={overlay} />
          ))}
          {shapes?.map((shape) => (
            <PreviewShape key={shape.id} map={map} shape={shape} />
          ))}
          {markers?.map((marker) => (
            <PreviewMarker key={marker.id} map={map} marker={marker} />
          ))}
        </>
      )}
    </>
  );
}
