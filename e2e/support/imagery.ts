import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { Schemas } from "../../src/services/api/apiTypes";
import type { AppDriver } from "./AppDriver";

export function getOverlayImage(page: Page): Locator {
  return page.getByTestId("map").locator('img[src^="data:image/png"]');
}

/** Returns an item of the date strip. Index 0 is the newest date. */
export function getImageDate(page: Page, t: TFunction, index: number): Locator {
  const dateStrip = page.getByRole("radiogroup", { name: t("imagery.imageDates") });
  return dateStrip.getByRole("radio").nth(index);
}

export async function waitForBackfill(page: Page, t: TFunction): Promise<void> {
  await getImageDate(page, t, 0).waitFor();
  await page.getByText(t("imagery.notices.backfilling")).waitFor({ state: "hidden" });
}

export async function openComparison(app: AppDriver, t: TFunction): Promise<void> {
  await app.openTab("Fields");
  await app.getButton(t("fields.compare")).click();
}

/** Edits the server's answers about every field, until `restoreApi`. */
export async function overrideImagery(
  page: Page,
  status: Schemas["AnalysisStatus"],
  editObservations: (
    observations: Schemas["FieldObservationRead"][],
  ) => Schemas["FieldObservationRead"][],
): Promise<void> {
  await page.route(/\/fields\/[^/]+\/(analysis|observations)$/, async (route) => {
    const body = await (await route.fetch()).json();
    await route.fulfill({
      json: Array.isArray(body) ? editObservations(body) : { ...body, status },
    });
  });
}
