import { buildAdvisoryHours, getAdvisoryTime } from "../../../test/builders/advisory";
import type { AdvisoryHour } from "./advisory";
import { groupSprayingPeriods } from "./sprayingPeriods";

function buildPeriod(result: string, startHour: number, endHour: number) {
  const [startsAt, endsAt] = [startHour, endHour].map((hour) => Date.parse(getAdvisoryTime(hour)));
  return { result, startsAt, endsAt };
}

test("joins consecutive hours that share their most serious reason", () => {
  const windy: AdvisoryHour["spraying"] = {
    status: "unsuitable",
    reasons: ["high_wind"],
    isRainExpected: false,
  };
  const hours = buildAdvisoryHours({
    3: { spraying: windy },
    4: { spraying: { ...windy, reasons: ["high_wind", "low_humidity"] } },
    5: { spraying: { status: "no_data", reasons: [], isRainExpected: null } },
  });

  expect(groupSprayingPeriods(hours)).toEqual([
    buildPeriod("suitable", 0, 3),
    buildPeriod("high_wind", 3, 5),
    buildPeriod("no_data", 5, 6),
    buildPeriod("suitable", 6, 48),
  ]);
});
