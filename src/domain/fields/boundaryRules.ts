/** The rules of a boundary. `server/cemre/fields/boundary.py` applies the same ones. */
import { kinks } from "@turf/kinks";

import { computeAreaHa, type Coordinate } from "../../shared/utils/geometry";
import { listEdges } from "./ring";

export const MIN_POINT_COUNT = 3;
export const MAX_POINT_COUNT = 100;
const MIN_AREA_HA = 0.05;
const MAX_AREA_HA = 2000;

export type BoundaryProblem =
  "too_few_points" | "too_many_points" | "self_intersecting" | "area_too_small" | "area_too_large";

/** True when an edge runs back along the previous one. `kinks` skips adjacent edges. */
function hasSpike(edges: [Coordinate, Coordinate][]): boolean {
  const vectors = edges.map(([start, end]) => ({ x: end.lng - start.lng, y: end.lat - start.lat }));
  return listEdges(vectors).some(
    ([first, second]) =>
      first.x * second.y === first.y * second.x && first.x * second.x + first.y * second.y < 0,
  );
}

function isSelfIntersecting(polygon: Coordinate[]): boolean {
  const edges = listEdges(polygon).filter(
    ([start, end]) => start.lat !== end.lat || start.lng !== end.lng,
  );
  const positions = edges.map(([{ lng, lat }]) => [lng, lat]);
  const closedRing = [...positions, ...positions.slice(0, 1)];
  return (
    hasSpike(edges) || kinks({ type: "Polygon", coordinates: [closedRing] }).features.length > 0
  );
}

export function findBoundaryProblem(polygon: Coordinate[]): BoundaryProblem | null {
  const distinctPointCount = new Set(polygon.map(({ lat, lng }) => `${lat},${lng}`)).size;
  if (distinctPointCount < MIN_POINT_COUNT) return "too_few_points";
  if (polygon.length > MAX_POINT_COUNT) return "too_many_points";
  if (isSelfIntersecting(polygon)) return "self_intersecting";
  const areaHa = computeAreaHa(polygon);
  if (areaHa < MIN_AREA_HA) return "area_too_small";
  return areaHa > MAX_AREA_HA ? "area_too_large" : null;
}
