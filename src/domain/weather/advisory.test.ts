import {
  buildAdvisory,
  buildAdvisoryHours,
  buildDiseaseRisk,
  getAdvisoryTime,
} from "../../../test/builders/advisory";
import { HOUR_MS, selectCurrentAdvice, type Advisory } from "./advisory";

// Years away from the server's time, as on a phone with a wrong clock.
const RECEIVED_AT = Date.parse("2019-01-01T00:00:00Z");
const VALID_PAST_MIDNIGHT = { expiresAt: getAdvisoryTime(20) };

function selectAdviceAfter(elapsedHours: number, overrides: Partial<Advisory> = {}) {
  const advisory = { ...buildAdvisory(overrides), receivedAt: RECEIVED_AT };
  return selectCurrentAdvice(advisory, RECEIVED_AT + elapsedHours * HOUR_MS);
}

test("drops the hours that have passed", () => {
  expect(selectAdviceAfter(2.5)?.hours[0]?.at).toBe(getAdvisoryTime(2));
});

test("gives advice until the forecast expires", () => {
  expect(selectAdviceAfter(11.9)).not.toBeNull();
  expect(selectAdviceAfter(12)).toBeNull();
});

test.each([
  [3, false],
  [3.1, true],
])("a forecast that is %s hours old has isDelayed=%s", (elapsedHours, expected) => {
  expect(selectAdviceAfter(elapsedHours)?.isDelayed).toBe(expected);
});

test("takes the conditions from the hourly forecast once the snapshot's hour is over", () => {
  const hours = buildAdvisoryHours({ 0: { tempC: 5 }, 1: { tempC: 21 } });

  expect(selectAdviceAfter(0.9, { hours })?.conditions.tempC).toBe(18);
  expect(selectAdviceAfter(1, { hours })?.conditions.tempC).toBe(21);
});

test.each([
  [14, "2027-05-14T05:00:00.000Z"],
  [15, "2027-05-15T05:00:00.000Z"],
])("after %s hours, tomorrow morning is %s", (elapsedHours, expected) => {
  expect(selectAdviceAfter(elapsedHours, VALID_PAST_MIDNIGHT)?.tomorrowMorning?.at).toBe(expected);
});

test("still has five forecast days after midnight", () => {
  const days = selectAdviceAfter(15, VALID_PAST_MIDNIGHT)?.days;

  expect(days?.map((day) => day.date.slice(-2))).toEqual(["14", "15", "16", "17", "18"]);
});

test("drops yesterday's disease risk", () => {
  const diseaseRisks = ["2027-05-13", "2027-05-14"].map((date) => buildDiseaseRisk({ date }));

  const advice = selectAdviceAfter(15, { ...VALID_PAST_MIDNIGHT, diseaseRisks });

  expect(advice?.diseaseRisks).toEqual([diseaseRisks[1]]);
});

test("drops a storm when it ends", () => {
  const storm = {
    startsAt: getAdvisoryTime(1),
    endsAt: getAdvisoryTime(3),
    hasThunder: true,
    peakWindMs: 20,
  };

  expect(selectAdviceAfter(2.9, { storm })?.storm).toEqual(storm);
  expect(selectAdviceAfter(3, { storm })?.storm).toBeNull();
});
