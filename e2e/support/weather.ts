import type { Locator, Page } from "@playwright/test";

import type { Schemas } from "../../src/services/api/apiTypes";

type Advisory = Schemas["Advisory"];

export const ADVISORY_PATH = /\/advisory$/;

export function getSprayingHours(page: Page): Locator {
  return page.getByRole("button", { name: /\d\d:00:/ });
}

/** Changes the server's advisories on their way to the app, until `restoreApi`. */
export async function overrideAdvisory(
  page: Page,
  getOverrides: (advisory: Advisory) => Partial<Advisory>,
): Promise<void> {
  await page.route(ADVISORY_PATH, async (route) => {
    const response = await route.fetch();
    const advisory: Advisory = await response.json();
    await route.fulfill({ response, json: { ...advisory, ...getOverrides(advisory) } });
  });
}
