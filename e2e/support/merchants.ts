import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import {
  computeCenter,
  computeDistanceMeters,
  type Coordinate,
} from "../../src/shared/utils/geometry";
import type { AppDriver } from "./AppDriver";

export async function allowLocation(page: Page, { lat, lng }: Coordinate): Promise<void> {
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
}

export async function denyLocation(page: Page): Promise<void> {
  // Chromium denies every permission that the list omits.
  await page.context().grantPermissions([]);
}

export async function openMerchantMap(app: AppDriver, t: TFunction): Promise<void> {
  await app.openModule("card_loan");
  await app.getButton(t("cardLoan.findMerchants")).click();
}

export async function measureDistanceFromMapCenter(page: Page, point: Coordinate): Promise<number> {
  const bounds = await page.locator("[data-bounds]").getAttribute("data-bounds");
  return computeDistanceMeters(computeCenter(JSON.parse(String(bounds))), point);
}
