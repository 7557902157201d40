import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

export type Merchant = Schemas["MerchantRead"];
export type MerchantCategory = Schemas["MerchantCategory"];
export type MerchantCoverage = Schemas["MerchantCoverage"];

export async function fetchProvinceMerchants(
  province: string,
  signal: AbortSignal,
): Promise<Merchant[]> {
  const merchants: Merchant[] = [];
  let cursor: string | undefined;
  do {
    const page = await requestApi("get", "/merchants", { query: { province, cursor }, signal });
    merchants.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return merchants;
}

export function fetchMerchantCoverage(signal: AbortSignal): Promise<MerchantCoverage[]> {
  return requestApi("get", "/merchants/coverage", { signal });
}
