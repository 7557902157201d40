import type { Page } from "@playwright/test";

/** Overrides top-level values of the server's answer to `urlPattern`, until `restoreApi`. */
export async function patchResponse(
  page: Page,
  urlPattern: string,
  overrides: object,
): Promise<void> {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}
