import { buildCoverage, buildMerchant } from "../../../test/builders/merchants";
import {
  selectNearbyProvinces,
  selectSearchedProvinces,
  selectVisibleProvinces,
} from "./selectProvinces";

// One merchant each, a degree apart from longitude 27 eastwards.
const PROVINCES = ["İzmir", "Manisa", "Uşak", "Isparta", "Konya", "Aksaray", "Niğde", "Kayseri"];
const COVERAGE = buildCoverage(
  PROVINCES.map((province, index) => buildMerchant({ province, lat: 38, lng: 27 + index })),
);

test("the nearby provinces are the three closest", () => {
  expect(selectNearbyProvinces(COVERAGE, { lat: 38, lng: 31.2 })).toEqual([
    "Konya",
    "Aksaray",
    "Isparta",
  ]);
});

test("only provinces with merchants in the viewport are visible", () => {
  const viewport = { south: 37, west: 30.5, north: 39, east: 32.1 };

  expect(selectVisibleProvinces(COVERAGE, viewport)).toEqual(["Konya", "Aksaray"]);
});

test("a view of the whole country selects only six provinces", () => {
  const viewport = { south: 36, west: 26, north: 42, east: 45 };

  expect(selectVisibleProvinces(COVERAGE, viewport)).toHaveLength(6);
});

test("a search selects a province by its prefix, without Turkish letters", () => {
  expect(selectSearchedProvinces(COVERAGE, "yem NIG")).toEqual(["Niğde"]);
});
