import type { IconName } from "../../shared/components/Icon";
import type { Tone } from "../../shared/styles/colors";

interface Trend {
  direction: "up" | "down" | "flat" | "none";
  tone: Tone;
  icon?: IconName;
}

export function getTrend(changePct: number | null): Trend {
  if (changePct === null) return { direction: "none", tone: "neutral" };
  if (changePct > 0) return { direction: "up", tone: "primary", icon: "caret-up" };
  if (changePct < 0) return { direction: "down", tone: "danger", icon: "caret-down" };
  return { direction: "flat", tone: "neutral" };
}
