import { randomUUID } from "node:crypto";

import type { Merchant, MerchantCoverage } from "../../src/services/merchants/merchantsApi";
import { computeBounds, computeCenter, type Bounds } from "../../src/shared/utils/geometry";

export function buildMerchant(overrides: Partial<Merchant> = {}): Merchant {
  return {
    id: randomUUID(),
    name: "Bereket Tarım",
    category: "fertilizer",
    lat: 37.879,
    lng: 32.504,
    province: "Konya",
    ...overrides,
  };
}

/** Returns 20,000 evenly spaced merchants, the worst case for clustering. */
export function buildMerchantGrid({ south, west, north, east }: Bounds): Merchant[] {
  const [rowCount, columnCount] = [100, 200];
  return Array.from({ length: rowCount * columnCount }, (_, index) =>
    buildMerchant({
      lat: south + ((north - south) * ((index % rowCount) + 0.5)) / rowCount,
      lng: west + ((east - west) * (Math.floor(index / rowCount) + 0.5)) / columnCount,
    }),
  );
}

/** Summarizes `merchants` as `GET /merchants/coverage` does. */
export function buildCoverage(merchants: Merchant[]): MerchantCoverage[] {
  const getKey = ({ province, category }: Merchant) => `${province}/${category}`;
  const samplesByKey = new Map(merchants.map((merchant) => [getKey(merchant), merchant]));
  return [...samplesByKey].map(([key, { province, category }]) => {
    const members = merchants.filter((merchant) => getKey(merchant) === key);
    const bounds = computeBounds(members);
    const merchantCount = members.length;
    return { province, category, merchantCount, ...computeCenter(bounds), ...bounds };
  });
}
