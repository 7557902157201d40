import { fromRegion, toRegion } from "./mapCoordinates";

const BOUNDS = { south: 37.5, west: 32, north: 38, east: 33 };
const REGION = { latitude: 37.75, longitude: 32.5, latitudeDelta: 0.5, longitudeDelta: 1 };

test("toRegion gives the centre and the full span of the bounds", () => {
  expect(toRegion(BOUNDS)).toEqual(REGION);
});

test("fromRegion extends half of each span from the centre", () => {
  expect(fromRegion(REGION)).toEqual(BOUNDS);
});
