import { getHourEnd, type AdvisoryHour } from "./advisory";

export type SprayingReason = AdvisoryHour["spraying"]["reasons"][number];
/** An hour's status, with its most serious reason in place of "unsuitable". */
export type SprayingResult = SprayingReason | "suitable" | "no_data";

/** Consecutive hours with one result. Times are in epoch milliseconds. */
export interface SprayingPeriod {
  result: SprayingResult;
  startsAt: number;
  endsAt: number;
}

export function getSprayingResult({ spraying }: AdvisoryHour): SprayingResult {
  return spraying.status === "suitable" ? "suitable" : (spraying.reasons[0] ?? "no_data");
}

export function groupSprayingPeriods(hours: AdvisoryHour[]): SprayingPeriod[] {
  const periods: SprayingPeriod[] = [];
  for (const hour of hours) {
    const result = getSprayingResult(hour);
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.result === result) lastPeriod.endsAt = getHourEnd(hour);
    else periods.push({ result, startsAt: Date.parse(hour.at), endsAt: getHourEnd(hour) });
  }
  return periods;
}
