import type { Observation, OverlayReference } from "../../services/imagery/imageryApi";
import type { ChartPoint } from "../../shared/components/chart/chartSeries";
import { getIstanbulDate, parseCalendarDate } from "../../shared/utils/dates";

export type { Observation };
export type ProblemZone = Observation["problemZones"][number];

const MAX_RECENT_AGE_DAYS = 14;

export function computeAgeDays({ date }: Pick<Observation, "date">): number {
  return parseCalendarDate(getIstanbulDate()).diff(parseCalendarDate(date), "day");
}

/** True when the field may no longer look as it does in `image`. */
export function isOutdated(image: Pick<Observation, "date">): boolean {
  return computeAgeDays(image) > MAX_RECENT_AGE_DAYS;
}

export function getWaterStressOverlay(observation: Observation): OverlayReference | undefined {
  return observation.waterStressIndex === null ? undefined : observation.overlay;
}

export function listHealthPoints(observations: Observation[]): ChartPoint[] {
  return observations.map(({ date, healthIndex }) => ({ date, value: healthIndex }));
}

/** Returns the unbroken run of assessable dates around `selected`, so no line crosses bare soil. */
export function listWaterStressPoints(
  observations: Observation[],
  selected: Observation,
): ChartPoint[] {
  let points: ChartPoint[] = [];
  for (const { date, waterStressIndex } of observations) {
    if (waterStressIndex !== null) points.push({ date, value: waterStressIndex });
    else if (date > selected.date) break;
    else points = [];
  }
  return points;
}
