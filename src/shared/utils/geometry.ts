import { Geodesic } from "geographiclib-geodesic";

const METERS_PER_DEGREE = 111_320;

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Returns the bounds of `points`, widened on each side by `marginRatio` of their extent. */
export function computeBounds(points: Coordinate[], marginRatio = 0): Bounds {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const latitudeMargin = (north - south) * marginRatio;
  const longitudeMargin = (east - west) * marginRatio;
  return {
    south: south - latitudeMargin,
    west: west - longitudeMargin,
    north: north + latitudeMargin,
    east: east + longitudeMargin,
  };
}

export function computeBoundsAround(center: Coordinate, radiusMeters: number): Bounds {
  const latitudeRadius = radiusMeters / METERS_PER_DEGREE;
  const longitudeRadius = latitudeRadius / Math.cos((center.lat * Math.PI) / 180);
  return {
    south: center.lat - latitudeRadius,
    west: center.lng - longitudeRadius,
    north: center.lat + latitudeRadius,
    east: center.lng + longitudeRadius,
  };
}

export function computeCenter(bounds: Bounds): Coordinate {
  return { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
}

export function computeDistanceMeters(from: Coordinate, to: Coordinate): number {
  return Geodesic.WGS84.Inverse(from.lat, from.lng, to.lat, to.lng).s12 ?? 0;
}

/** Returns the geodesic area of an open ring, by the algorithm that the server uses. */
export function computeAreaHa(polygon: Coordinate[]): number {
  const ring = Geodesic.WGS84.Polygon(false);
  for (const point of polygon) ring.AddPoint(point.lat, point.lng);
  return Math.abs(ring.Compute(false, true).area ?? 0) / 10_000;
}
