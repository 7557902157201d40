import boundaryCases from "../../../server/tests/fields/boundary_cases.json";
import { buildCircle } from "../../../test/builders/boundaries";
import { findBoundaryProblem } from "./boundaryRules";

test.each(boundaryCases)("agrees with the server on $title", ({ ring, problem }) => {
  const polygon = ring.map(([lng, lat]) => ({ lat: lat!, lng: lng! }));

  expect(findBoundaryProblem(polygon)).toBe(problem);
});

test.each([
  [0, "too_few_points"],
  [2, "too_few_points"],
  [3, null],
  [100, null],
  [101, "too_many_points"],
])("a boundary of %i points has the problem %s", (pointCount, expectedProblem) => {
  expect(findBoundaryProblem(buildCircle(pointCount))).toBe(expectedProblem);
});
