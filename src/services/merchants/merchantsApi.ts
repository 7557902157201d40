import { requestApi } from "../api/apiClient";
import type { ResponseBody, Schemas } from "../api/apiTypes";

export type Merchant = Schemas["MerchantRead"];
export type MerchantCategory = Schemas["MerchantCategory"];
export type MerchantCoverage = Schemas["MerchantCoverage"];
export type MerchantPage = ResponseBody<"get", "/merchants">;

export function fetchMerchantPage(
  province: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<MerchantPage> {
  return requestApi("get", "/merchants", { query: { province, cursor }, signal });
}

export function fetchMerchantCoverage(signal: AbortSignal): Promise<MerchantCoverage[]> {
  return requestApi("get", "/merchants/coverage", { signal });
}
