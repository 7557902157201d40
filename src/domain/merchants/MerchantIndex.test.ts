import fc from "fast-check";

import { buildCoverage, buildMerchant, buildMerchantGrid } from "../../../test/builders/merchants";
import { computeBoundsAround } from "../../shared/utils/geometry";
import { MAX_CLUSTER_COUNT, MerchantIndex } from "./MerchantIndex";

const COUNTRY_BOUNDS = { south: 36, west: 26, north: 42, east: 45 };

describe("with 20,000 merchants", () => {
  const index = new MerchantIndex(buildMerchantGrid(COUNTRY_BOUNDS), []);

  test("no viewport has more than MAX_CLUSTER_COUNT clusters", () => {
    const viewports = fc
      .record({
        south: fc.integer({ min: 35, max: 41 }),
        west: fc.integer({ min: 25, max: 44 }),
        width: fc.integer({ min: -40, max: 16 }).map((exponent) => 2 ** (exponent / 4)),
      })
      .map(({ south, west, width }) => ({
        south,
        west,
        north: south + 2 * width,
        east: west + width,
      }));

    fc.assert(
      fc.property(viewports, (viewport) => {
        expect(index.listClusters(viewport).length).toBeLessThanOrEqual(MAX_CLUSTER_COUNT);
      }),
      { seed: 1 },
    );
  });

  test("the clusters of the whole country count every merchant", () => {
    const counts = index.listClusters(COUNTRY_BOUNDS).map((cluster) => cluster.merchantCount);

    expect(counts.reduce((total, count) => total + count)).toBe(20_000);
  });
});

test("a cluster splits when zoomed in", () => {
  const merchant = buildMerchant();
  const index = new MerchantIndex([merchant, buildMerchant({ lat: merchant.lat + 0.005 })], []);

  expect(index.listClusters(computeBoundsAround(merchant, 20_000))).toHaveLength(1);
  expect(index.listClusters(computeBoundsAround(merchant, 700))).toHaveLength(2);
});

test("merchants at one position are all reachable from their cluster", () => {
  const index = new MerchantIndex([buildMerchant(), buildMerchant()], []);

  const [cluster] = index.listClusters(computeBoundsAround(buildMerchant(), 10));

  expect(cluster?.siteMerchants).toHaveLength(2);
});

test("a province that is not loaded is counted from its summary", () => {
  const coverage = buildCoverage([buildMerchant({ lat: 37 }), buildMerchant({ lat: 38 })]);

  expect(new MerchantIndex([], coverage).listClusters(COUNTRY_BOUNDS)).toMatchObject([
    { merchantCount: 2, bounds: { south: 37, north: 38 }, siteMerchants: [] },
  ]);
});
