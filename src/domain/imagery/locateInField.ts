import { computeBounds, type Coordinate } from "../../shared/utils/geometry";

const FIELD_PARTS = [
  ["southWest", "south", "southEast"],
  ["west", "center", "east"],
  ["northWest", "north", "northEast"],
] as const;

function findThirdIndex(value: number, min: number, max: number): 0 | 1 | 2 {
  const share = (value - min) / (max - min);
  if (share < 1 / 3) return 0;
  return share > 2 / 3 ? 2 : 1;
}

/** Returns the compass part of `polygon` that holds `point`. */
export function locateInField(
  point: Coordinate,
  polygon: Coordinate[],
): (typeof FIELD_PARTS)[number][number] {
  const { south, west, north, east } = computeBounds(polygon);
  const rowIndex = findThirdIndex(point.lat, south, north);
  return FIELD_PARTS[rowIndex][findThirdIndex(point.lng, west, east)];
}
