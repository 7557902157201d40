import { computeDistanceMeters, type Bounds, type Coordinate } from "../../shared/utils/geometry";

/** Returns the distance in metres from `point` to the nearest edge of `bounds`; 0 inside them. */
export function computeDistanceToBounds(point: Coordinate, bounds: Bounds): number {
  return computeDistanceMeters(point, {
    lat: Math.min(Math.max(point.lat, bounds.south), bounds.north),
    lng: Math.min(Math.max(point.lng, bounds.west), bounds.east),
  });
}
