import { computeDistanceMeters, type Coordinate } from "../../shared/utils/geometry";

/** Returns the edges of an open ring, including the closing edge once it has three vertices. */
export function listEdges<Vertex>(ring: Vertex[]): [Vertex, Vertex][] {
  const ends = [...ring.slice(1), ...(ring.length > 2 ? ring.slice(0, 1) : [])];
  return ends.map((end, index) => [ring[index] as Vertex, end]);
}

/** Returns the index at which inserting `point` lengthens `ring` the least. */
export function findInsertionIndex(ring: Coordinate[], point: Coordinate): number {
  if (ring.length < 3) return ring.length;
  const addedLengths = listEdges(ring).map(
    ([start, end]) =>
      computeDistanceMeters(start, point) +
      computeDistanceMeters(point, end) -
      computeDistanceMeters(start, end),
  );
  return addedLengths.indexOf(Math.min(...addedLengths)) + 1;
}
