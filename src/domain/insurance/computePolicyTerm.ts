import { countDaysBetween, type CalendarDate } from "../../shared/utils/dates";
import type { Policy } from "./usePolicies";

const RENEWAL_NOTICE_DAYS = 30;

/** The bank's status, refined by the date: an `active` policy can be upcoming or expiring. */
export type PolicyPhase = Policy["status"] | "upcoming" | "expiring";

export interface PolicyTerm {
  phase: PolicyPhase;
  isInForce: boolean;
  elapsedDays: number;
  /** 0 on the last day of cover. */
  remainingDays: number;
}

export function computePolicyTerm(
  { status, startDate, endDate }: Pick<Policy, "status" | "startDate" | "endDate">,
  today: CalendarDate,
): PolicyTerm {
  const elapsedDays = countDaysBetween(startDate, today);
  const remainingDays = countDaysBetween(today, endDate);

  function getPhase(): PolicyPhase {
    if (status !== "active") return status;
    // A cached policy can lapse while the phone is offline.
    if (remainingDays < 0) return "expired";
    if (elapsedDays < 0) return "upcoming";
    return remainingDays <= RENEWAL_NOTICE_DAYS ? "expiring" : "active";
  }

  const phase = getPhase();
  const isInForce = phase === "active" || phase === "expiring";
  return { phase, isInForce, elapsedDays, remainingDays };
}
