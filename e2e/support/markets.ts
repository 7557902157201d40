import type { Locator, Page } from "@playwright/test";

/** Returns the card or row of a price item. Its label lists the name, price, source and time. */
export function getPriceButton(page: Page, namePattern: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^(${namePattern}), `) });
}

export async function openCategory(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).click();
}
