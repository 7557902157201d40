import { parseMinorUnits } from "../../shared/utils/money";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";

/** Amounts are integer kuruş. */
export interface Policy extends Omit<Schemas["PolicyRead"], "premium" | "insuredAmount"> {
  premium: number;
  insuredAmount: number | null;
}

export async function fetchPolicies(signal: AbortSignal): Promise<Policy[]> {
  const policies = await requestApi("get", "/policies", { signal });
  return policies.map((policy) => ({
    ...policy,
    premium: parseMinorUnits(policy.premium),
    insuredAmount: policy.insuredAmount === null ? null : parseMinorUnits(policy.insuredAmount),
  }));
}
