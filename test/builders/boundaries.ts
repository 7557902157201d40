import type { Coordinate } from "../../src/shared/utils/geometry";

export function buildCircle(pointCount: number): Coordinate[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return { lat: 37.8 + 0.002 * Math.sin(angle), lng: 32.7 + 0.002 * Math.cos(angle) };
  });
}
