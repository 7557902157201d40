import type { FieldDetailTab } from "../src/shared/navigation/routes";
import { buildPendingAdvisory } from "../test/builders/advisory";
import { scrollToTop } from "./support/fields";
import { defineScreenshots } from "./support/screenshots";
import { ADVISORY_PATH, getSprayingHours, overrideAdvisory } from "./support/weather";

function getTimeFromNow(hourOffset: number): string {
  return new Date(Date.now() + hourOffset * 3_600_000).toISOString();
}

defineScreenshots("weather tabs", async ({ app, page, t, captureScreen }) => {
  const middleTitles = {
    operations: t("weather.spraying.title"),
    weather: t("weather.forecast.dailyTitle"),
    disease: t("weather.diseases.yellow_rust.name"),
  };
  await app.signInNewFarmer("populated");

  for (const tab of ["operations", "weather", "disease"] as const) {
    await app.openField("Kuyubaşı", tab);
    await app.getText(t("weather.attribution")).waitFor();
    await captureScreen(`${tab}-full`);
    await scrollToTop(app.getText(middleTitles[tab]));
    await captureScreen(`${tab}-full-middle`);
    await app.getText(t("weather.attribution")).scrollIntoViewIfNeeded();
    await captureScreen(`${tab}-full-end`);
    await app.goBack();
  }

  await app.openField("Kuyubaşı", "weather");
  await page.getByRole("slider").scrollIntoViewIfNeeded();
  await captureScreen("weather-radar");
  await app.goBack();

  await app.openField("Höyük Altı", "disease");
  await app.getText(t("weather.attribution")).waitFor();
  await captureScreen("disease-sugar-beet");
  await app.goBack();

  await app.openField("Söğütlü", "disease");
  await app.getText(t("weather.attribution")).waitFor();
  await captureScreen("disease-no-model");
  await app.goBack();

  await app.openField("Kuyubaşı", "operations");
  await getSprayingHours(page).nth(4).click();
  await captureScreen("operations-hour");
  await app.getButton(t("common.close")).click();
  await app.goBack();

  await app.setOffline(true);
  await app.openField("Kuyubaşı", "weather");
  await captureScreen("weather-offline");
});

defineScreenshots("weather states", async ({ app, page, captureScreen }) => {
  async function captureTab(tab: FieldDetailTab, state: string) {
    await app.openField("Kuyubaşı", tab);
    await captureScreen(`${tab}-${state}`);
    await app.goBack();
  }

  await app.interceptApi(ADVISORY_PATH, "noResponse");
  await app.signInNewFarmer("populated");
  await captureTab("operations", "loading");

  // The reload ends the unanswered requests, which would otherwise fill the cache.
  await app.interceptApi(/\/advisory$|^\/radar/, "serverError");
  await page.reload();
  await captureTab("weather", "error");
  await app.restoreApi();

  await overrideAdvisory(page, buildPendingAdvisory);
  await captureTab("operations", "pending");

  await overrideAdvisory(page, () => ({ weatherUpdatedAt: getTimeFromNow(-14), weather: null }));
  await captureTab("operations", "expired");

  await overrideAdvisory(page, ({ hours }) => ({
    weatherUpdatedAt: getTimeFromNow(-5),
    cropStage: "unknown",
    hours: hours.map((hour, index) => ({
      ...hour,
      windMs: 4.4,
      spraying:
        index < 2
          ? { status: "unsuitable", reasons: ["high_wind"], isRainExpected: null }
          : { status: "no_data", reasons: [], isRainExpected: null },
      tractor:
        index < 2
          ? { status: "unsuitable", reason: "saturated_ground", pastRainMm: 42 }
          : { status: "no_data", reason: "missing_data", pastRainMm: null },
    })),
  }));
  await captureTab("operations", "delayed");

  await overrideAdvisory(page, ({ hours }) => {
    const [startsAt, coldestAt, endsAt] = hours.slice(12).map((hour) => hour.at) as [
      string,
      string,
      string,
    ];
    return {
      storm: null,
      frost: { startsAt, coldestAt, endsAt, minTempC: -3.1, severity: "moderate" },
    };
  });
  await captureTab("weather", "frost");

  await overrideAdvisory(page, () => ({ diseaseModelStatus: "out_of_season" }));
  await captureTab("disease", "out-of-season");

  await overrideAdvisory(page, ({ computedAt }) => ({
    diseaseModelStatus: "no_canopy",
    canopy: { date: computedAt.slice(0, 10), healthIndex: 0.12 },
  }));
  await captureTab("disease", "no-canopy");
  await app.restoreApi();
});
