import type { MerchantCluster } from "../../domain/merchants/MerchantIndex";
import {
  computeBoundsAround,
  computeCenter,
  computeDistanceMeters,
  type Bounds,
  type Coordinate,
} from "../../shared/utils/geometry";

const TOWN_RADIUS_METERS = 8000;
const STREET_RADIUS_METERS = 500;
const MIN_RADIUS_METERS = 50;
const CLUSTER_RADIUS_RATIO = 0.7;

export function computeTownBounds(center: Coordinate): Bounds {
  return computeBoundsAround(center, TOWN_RADIUS_METERS);
}

export function computeStreetBounds(center: Coordinate): Bounds {
  return computeBoundsAround(center, STREET_RADIUS_METERS);
}

/** Keeps the zoom of `viewport`: the result is so flat that its width decides the fit. */
export function computePannedBounds({ lat, lng }: Coordinate, viewport: Bounds): Bounds {
  const halfWidth = (viewport.east - viewport.west) / 2;
  const halfHeight = halfWidth / 10;
  return {
    south: lat - halfHeight,
    west: lng - halfWidth,
    north: lat + halfHeight,
    east: lng + halfWidth,
  };
}

/** Frames `cluster`, and at least doubles the scale so that every tap makes progress. */
export function computeExpansionBounds(cluster: MerchantCluster, viewport: Bounds): Bounds {
  const center = computeCenter(cluster.bounds);
  const viewportWidthMeters = computeDistanceMeters(
    { lat: center.lat, lng: viewport.west },
    { lat: center.lat, lng: viewport.east },
  );
  const radius = Math.min(cluster.diagonalMeters * CLUSTER_RADIUS_RATIO, viewportWidthMeters / 4);
  return computeBoundsAround(center, Math.max(MIN_RADIUS_METERS, radius));
}
