import { Asset } from "expo-asset";
import { GridLayer, type Coords } from "leaflet";

import type { MapViewProps } from "../../src/shared/device/map";

const TILE_SIZE = 256;
const SATELLITE_URI = Asset.fromModule(require("./satellite.jpg")).uri;
const STREETS_URI = Asset.fromModule(require("./streets.jpg")).uri;

/** The texture grows with the zoom level and restarts every `period` levels. */
function getTextureSize(zoom: number, period: number): number {
  return 2 * TILE_SIZE * 2 ** (zoom % period);
}

/** Repeats a bundled texture, mirrored so that its edges meet, in place of real map tiles. */
export function createTextureLayer(mapType: MapViewProps["mapType"]): GridLayer {
  const isSatellite = mapType === "satellite";

  class TextureLayer extends GridLayer {
    override createTile({ x, y, z }: Coords): HTMLElement {
      const size = getTextureSize(z, isSatellite ? 3 : 2);
      const [left, top] = [x * TILE_SIZE, y * TILE_SIZE];
      const getMirrorScale = (offset: number) => (Math.floor(offset / size) % 2 ? -1 : 1);
      const texture = document.createElement("div");
      Object.assign(texture.style, {
        width: `${size}px`,
        height: `${size}px`,
        margin: `${-(top % size)}px 0 0 ${-(left % size)}px`,
        background: `url("${isSatellite ? SATELLITE_URI : STREETS_URI}") 0 0 / 100% 100%`,
        transform: `scale(${getMirrorScale(left)}, ${getMirrorScale(top)})`,
      });
      const tile = document.createElement("div");
      // The overlap hides the seams between tiles at fractional zoom levels.
      tile.style.clipPath = "inset(-1px)";
      tile.append(texture);
      return tile;
    }
  }

  return new TextureLayer({ className: mapType, zIndex: 0 });
}
