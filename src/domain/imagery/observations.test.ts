import { buildObservation } from "../../../test/builders/imagery";
import { listWaterStressPoints } from "./observations";

test("the water stress trend stops at dates that are not assessable", () => {
  const observations = [0.1, null, 0.3, 0.4, null, 0.6].map((waterStressIndex, index) =>
    buildObservation(10 - index, { waterStressIndex }),
  );

  const points = listWaterStressPoints(observations, buildObservation(8));

  expect(points.map(({ value }) => value)).toEqual([0.3, 0.4]);
});
