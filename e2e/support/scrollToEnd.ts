import type { Page } from "@playwright/test";

/** Scrolls the content under the window's centre to its end. */
export async function scrollToEnd(page: Page): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 100_000);
}
