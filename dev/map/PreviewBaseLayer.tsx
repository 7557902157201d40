import { Asset } from "expo-asset";
import type { Map as LeafletMap } from "leaflet";
import { useEffect, useEffectEvent } from "react";

import type { MapViewProps } from "../../src/shared/device/map";

interface Texture {
  uri: string;
  /** Returns the side of one copy in pixels. */
  computeSize: (zoom: number) => number;
}

// With this corner and scale, the sample farm's boundaries match fields of the satellite texture.
const NORTH_WEST_CORNER = { lat: 37.81143, lng: 32.69021 };
const TRUE_SCALE_MIN_ZOOM = 13;

const SATELLITE_TEXTURE: Texture = {
  uri: Asset.fromModule(require("./satellite.jpg")).uri,
  computeSize: (zoom) =>
    145.7 * 2 ** (zoom >= TRUE_SCALE_MIN_ZOOM ? zoom - TRUE_SCALE_MIN_ZOOM : zoom % 1),
};
const STREETS_TEXTURE: Texture = {
  uri: Asset.fromModule(require("./streets.jpg")).uri,
  computeSize: (zoom) => 480 * 2 ** (zoom % 2),
};

/** Fills `canvas` with copies of `image`, mirrored so that their edges meet. */
function drawTexture(
  canvas: HTMLCanvasElement,
  map: LeafletMap,
  image: HTMLImageElement,
  size: number,
): void {
  const { x: width, y: height } = map.getSize();
  const origin = map.latLngToContainerPoint(NORTH_WEST_CORNER);
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const context = canvas.getContext("2d")!;
  context.scale(devicePixelRatio, devicePixelRatio);
  // The half-pixel overlap hides the seams.
  const radius = size / 2 + 0.5;
  for (let row = Math.floor(-origin.y / size); origin.y + row * size < height; row++) {
    for (let column = Math.floor(-origin.x / size); origin.x + column * size < width; column++) {
      context.save();
      context.translate(origin.x + (column + 0.5) * size, origin.y + (row + 0.5) * size);
      context.scale(column % 2 ? -1 : 1, row % 2 ? -1 : 1);
      context.drawImage(image, -radius, -radius, 2 * radius, 2 * radius);
      context.restore();
    }
  }
}

interface PreviewBaseLayerProps {
  map: LeafletMap;
  mapType: MapViewProps["mapType"];
  onLoad?: () => void;
}

/** A bundled texture in place of real map tiles. It pans and zooms with the map. */
export function PreviewBaseLayer({ map, mapType, onLoad }: PreviewBaseLayerProps) {
  const handleLoad = useEffectEvent(() => onLoad?.());

  useEffect(() => {
    const texture = mapType === "satellite" ? SATELLITE_TEXTURE : STREETS_TEXTURE;
    const canvas = document.createElement("canvas");
    const image = new Image();
    const drawLayer = () => drawTexture(canvas, map, image, texture.computeSize(map.getZoom()));
    canvas.className = `base-layer ${mapType}`;
    map.getContainer().prepend(canvas);
    image.onload = () => {
      drawLayer();
      map.on("move resize", drawLayer);
      handleLoad();
    };
    image.src = texture.uri;
    return () => {
      image.onload = null;
      map.off("move resize", drawLayer);
      canvas.remove();
    };
  }, [map, mapType]);

  return null;
}
