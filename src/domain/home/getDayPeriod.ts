import { toIstanbulTime, type Instant } from "../../shared/utils/dates";

export function getDayPeriod(instant: Instant): "morning" | "afternoon" | "evening" | "night" {
  const hour = toIstanbulTime(instant).hour();
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  return hour < 18 ? "afternoon" : "evening";
}
