import type { Schemas } from "../../src/services/api/apiTypes";
import { getIstanbulDate } from "../../src/shared/utils/dates";

type Advisory = Schemas["Advisory"];
type AdvisoryHour = Schemas["AdvisoryHour"];

const HOUR_MS = 3_600_000;
// Thursday 13 May 2027, 09:00 in Istanbul.
const FIRST_HOUR = Date.parse("2027-05-13T06:00:00Z");
const FIELD_ID = "00000000-0000-4000-8000-000000000001";
const MILD_WEATHER = {
  tempC: 18,
  windMs: 2,
  humidity: 62,
  condition: "clear",
  isDay: true,
} as const;

/** Returns the time `hourOffset` hours after the first hour of a built advisory. */
export function getAdvisoryTime(hourOffset: number): string {
  return new Date(FIRST_HOUR + hourOffset * HOUR_MS).toISOString();
}

/** Returns 48 suitable hours, with `overrides` by index. */
export function buildAdvisoryHours(
  overrides: Record<number, Partial<AdvisoryHour>> = {},
): AdvisoryHour[] {
  return Array.from({ length: 48 }, (_, index) => ({
    ...MILD_WEATHER,
    at: getAdvisoryTime(index),
    rainMm: 0,
    spraying: { status: "suitable", reasons: [], isRainExpected: false },
    tractor: { status: "suitable", reason: "dry_ground", pastRainMm: 0 },
    ...overrides[index],
  }));
}

export function buildDiseaseRisk(
  overrides: Partial<Schemas["DiseaseRisk"]> = {},
): Schemas["DiseaseRisk"] {
  return {
    fieldId: FIELD_ID,
    date: "2027-05-13",
    disease: "yellow_rust",
    level: "low",
    cause: null,
    ...overrides,
  };
}

export function buildAdvisory(overrides: Partial<Advisory> = {}): Advisory {
  const forecast = Array.from({ length: 7 }, (_, index) => ({
    date: getIstanbulDate(getAdvisoryTime(index * 24)),
    condition: "clear" as const,
    minTempC: 11,
    maxTempC: 22,
    rainMm: 0,
  }));
  return {
    computedAt: getAdvisoryTime(0),
    weatherUpdatedAt: getAdvisoryTime(0),
    expiresAt: getAdvisoryTime(12),
    cropStage: "mid_season",
    canopy: null,
    diseaseModelStatus: "active",
    irrigation: {
      status: "available",
      balance: {
        irrigationMm: 18.2,
        cropNeedMm: 32.2,
        rainMm: 14,
        dailyEt0Mm: 4,
        cropCoefficient: 1.15,
      },
    },
    weather: { ...MILD_WEATHER, fieldId: FIELD_ID, at: getAdvisoryTime(0), rain1hMm: 0, forecast },
    hours: buildAdvisoryHours(),
    storm: null,
    frost: null,
    diseaseRisks: [buildDiseaseRisk()],
    ...overrides,
  };
}

/** Returns the advisory of a field whose first forecast has not arrived. */
export function buildPendingAdvisory(): Advisory {
  return buildAdvisory({
    weatherUpdatedAt: null,
    expiresAt: null,
    irrigation: { status: "no_data", balance: null },
    weather: null,
    hours: [],
    diseaseRisks: [],
  });
}
