import type { ReactElement, Ref } from "react";

import type { Bounds, Coordinate } from "../utils/geometry";

export interface MapHandle {
  fitBounds(bounds: Bounds): void;
}

/** A polygon, or a polyline while it has fewer than three points. It ignores taps. */
export interface MapShape {
  id: string;
  points: Coordinate[];
  strokeColor: string;
  strokeWidth: number;
  fillColor?: string;
}

export interface MarkerAppearance {
  /** Phones draw it as a bitmap, and again only when `contentKey` or the theme changes. */
  content: ReactElement;
  contentKey?: string;
  width: number;
  height: number;
  /** The point of `content` that sits on the coordinate. The default is its centre. */
  anchor?: "center" | "bottom";
}

export interface MapMarker extends MarkerAppearance {
  id: string;
  coordinate: Coordinate;
  zIndex?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
  /** Makes the marker draggable. On phones a drag starts with a long press. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

/** A Web Mercator image. `uri` is `file:` or `data:`, and transparency is in the image. */
export interface MapImageOverlay {
  id: string;
  uri: string;
  bounds: Bounds;
}

/** 256-pixel tiles, requested without headers from a URL with `{z}`, `{x}` and `{y}`. */
export interface MapTileLayer {
  id: string;
  urlTemplate: string;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  mapType: "satellite" | "streets" | "darkStreets";
  initialBounds: Bounds;
  /** False disables pan and zoom, for a map inside a scroll view. */
  isInteractive?: boolean;
  maxZoom?: number;
  /** The area covered by controls. Fitted bounds and the attribution stay clear of it. */
  padding?: { top: number; bottom: number };
  shapes?: MapShape[];
  markers?: MapMarker[];
  imageOverlays?: MapImageOverlay[];
  tileLayers?: MapTileLayer[];
  onPress?: (coordinate: Coordinate) => void;
  onBoundsChange?: (bounds: Bounds) => void;
  onTilesLoad?: () => void;
}
