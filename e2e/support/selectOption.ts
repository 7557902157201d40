import type { Page } from "@playwright/test";

/** Chooses `optionName` in the `SelectField` that has `label`. */
export async function selectOption(page: Page, label: string, optionName: string): Promise<void> {
  await page.getByRole("button", { name: `${label}:` }).click();
  await page.getByRole("radio", { name: optionName, exact: true }).click();
}
