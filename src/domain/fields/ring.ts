/** Returns the edges of an open ring, including the closing edge once it has three vertices. */
export function listEdges<Vertex>(ring: Vertex[]): [Vertex, Vertex][] {
  const ends = [...ring.slice(1), ...(ring.length > 2 ? ring.slice(0, 1) : [])];
  return ends.map((end, index) => [ring[index] as Vertex, end]);
}
