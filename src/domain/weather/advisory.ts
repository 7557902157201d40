import type {
  Advisory,
  AdvisoryHour,
  DiseaseRisk,
  ForecastDay,
  WeatherCondition,
} from "../../services/weather/weatherApi";
import { getIstanbulDate, toIstanbulTime, type CalendarDate } from "../../shared/utils/dates";

export type { Advisory, AdvisoryHour, DiseaseRisk, ForecastDay, WeatherCondition };

export const HOUR_MS = 3_600_000;
const FORECAST_DAY_COUNT = 5;
const WORKDAY_START_HOUR = 8;
// The server refreshes every hour, so an older forecast means that refreshes are failing.
const DELAYED_FORECAST_AGE_MS = 3 * HOUR_MS;

/** The part of an advisory that still applies. */
export interface CurrentAdvice extends Advisory {
  today: CalendarDate;
  isDelayed: boolean;
  conditions: Pick<AdvisoryHour, "tempC" | "windMs" | "humidity" | "condition" | "isDay">;
  days: ForecastDay[];
  currentHour: AdvisoryHour;
  tomorrowMorning: AdvisoryHour | undefined;
}

export function getHourEnd(hour: AdvisoryHour): number {
  return Date.parse(hour.at) + HOUR_MS;
}

/** Drops what has passed since `advisory` was fetched. Returns null without a current forecast. */
export function selectCurrentAdvice(advisory: Advisory, deviceTime: number): CurrentAdvice | null {
  // Only elapsed time comes from the phone, whose clock can be wrong.
  const now = Date.parse(advisory.computedAt) + Math.max(0, deviceTime - advisory.receivedAt);
  const today = getIstanbulDate(now);
  const { weather, weatherUpdatedAt, expiresAt, storm, frost } = advisory;
  const hours = advisory.hours.filter((hour) => getHourEnd(hour) > now);
  const [currentHour] = hours;
  if (!weather || !weatherUpdatedAt || !expiresAt || !currentHour) return null;
  if (now >= Date.parse(expiresAt)) return null;

  return {
    ...advisory,
    today,
    isDelayed: now - Date.parse(weatherUpdatedAt) > DELAYED_FORECAST_AGE_MS,
    conditions: Date.parse(weather.at) >= Date.parse(currentHour.at) ? weather : currentHour,
    days: weather.forecast.filter((day) => day.date >= today).slice(0, FORECAST_DAY_COUNT),
    hours,
    currentHour,
    tomorrowMorning: hours.find(
      ({ at }) => getIstanbulDate(at) > today && toIstanbulTime(at).hour() === WORKDAY_START_HOUR,
    ),
    storm: storm && Date.parse(storm.endsAt) > now ? storm : null,
    frost: frost && Date.parse(frost.endsAt) > now ? frost : null,
    diseaseRisks: advisory.diseaseRisks.filter((risk) => risk.date >= today),
  };
}
