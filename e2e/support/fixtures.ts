import { test as base, expect } from "@playwright/test";
import type { TFunction } from "i18next";

import { i18n } from "../../src/shared/i18n/i18n";
import { AppDriver } from "./AppDriver";
import { API_PORT } from "./environment";

export const test = base.extend<{ t: TFunction; app: AppDriver }>({
  t: ({ locale }, provide) => provide(i18n.getFixedT(locale?.startsWith("en") ? "en" : "tr")),
  async app({ page, t }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    page.on("console", (message) => {
      if (message.text().startsWith("screen_render_failed"))
        uncaughtErrors.push(new Error(message.text()));
    });
    await provide(new AppDriver(page, t, API_PORT));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
