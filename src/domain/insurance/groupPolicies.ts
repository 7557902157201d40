import type { CalendarDate } from "../../shared/utils/dates";
import { computePolicyTerm, type PolicyPhase } from "./computePolicyTerm";
import type { Policy } from "./usePolicies";

export const POLICY_GROUPS = ["inForce", "upcoming", "past"] as const;

/** Past policies are ordered by latest end date, the others by earliest. */
export function groupPolicies(
  policies: Policy[],
  today: CalendarDate,
): Record<(typeof POLICY_GROUPS)[number], Policy[]> {
  const byEndDate = [...policies].sort((left, right) => left.endDate.localeCompare(right.endDate));
  const filterByPhase = (...phases: PolicyPhase[]) =>
    byEndDate.filter((policy) => phases.includes(computePolicyTerm(policy, today).phase));
  return {
    inForce: filterByPhase("active", "expiring"),
    upcoming: filterByPhase("upcoming"),
    past: filterByPhase("expired", "cancelled").reverse(),
  };
}
