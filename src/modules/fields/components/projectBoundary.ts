import { listEdges } from "../../../domain/fields/ring";
import { computeBounds, computeCenter, type Coordinate } from "../../../shared/utils/geometry";

// The part of the picture that the boundary may fill.
const FILL_RATIO = 0.76;

interface Point {
  x: number;
  y: number;
}

interface ProjectedBoundary {
  /** The `points` attribute of an SVG polygon. */
  points: string;
  /** The direction of the longest edge, in degrees clockwise from east. */
  rotation: number;
  projectCoordinate: (coordinate: Coordinate) => Point;
}

/** Centres `polygon` in a picture of `width` by `height`, north up and undistorted. */
export function projectBoundary(
  polygon: Coordinate[],
  width: number,
  height: number,
): ProjectedBoundary {
  const bounds = computeBounds(polygon);
  const center = computeCenter(bounds);
  const longitudeRatio = Math.cos((center.lat * Math.PI) / 180);
  const scale =
    FILL_RATIO *
    Math.min(
      width / ((bounds.east - bounds.west) * longitudeRatio),
      height / (bounds.north - bounds.south),
    );
  const projectCoordinate = ({ lat, lng }: Coordinate) => ({
    x: width / 2 + (lng - center.lng) * longitudeRatio * scale,
    y: height / 2 - (lat - center.lat) * scale,
  });
  const vertices = polygon.map(projectCoordinate);
  const longestEdge = listEdges(vertices)
    .map(([start, end]) => ({ x: end.x - start.x, y: end.y - start.y }))
    .reduce((longest, edge) =>
      Math.hypot(edge.x, edge.y) > Math.hypot(longest.x, longest.y) ? edge : longest,
    );

  return {
    points: vertices.map(({ x, y }) => `${x},${y}`).join(" "),
    rotation: (Math.atan2(longestEdge.y, longestEdge.x) * 180) / Math.PI,
    projectCoordinate,
  };
}
