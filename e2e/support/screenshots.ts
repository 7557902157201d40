import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { AppDriver } from "./AppDriver";
import { expect, test } from "./fixtures";

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SETTLE_TIME_MS = 400;

// Every pair of language, theme and size occurs once.
const VARIANTS = {
  "tr-light-390": { locale: "tr-TR", colorScheme: "light", viewport: LARGE_PHONE },
  "en-dark-390": { locale: "en-GB", colorScheme: "dark", viewport: LARGE_PHONE },
  "tr-dark-320": { locale: "tr-TR", colorScheme: "dark", viewport: SMALL_PHONE },
  "en-light-320": { locale: "en-GB", colorScheme: "light", viewport: SMALL_PHONE },
} as const;

interface ScenarioContext {
  app: AppDriver;
  page: Page;
  t: TFunction;
  /** Writes `screenshots/<name>.<variant>.png` and fails on a serious accessibility finding. */
  captureScreen: (name: string) => Promise<void>;
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude(".status-bar")
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Runs `runScenario` once for each variant. */
export function defineScreenshots(
  title: string,
  runScenario: (context: ScenarioContext) => Promise<void>,
): void {
  for (const [variant, options] of Object.entries(VARIANTS)) {
    test.describe(variant, () => {
      test.use({ ...options, deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } });
      test(title, async ({ app, page, t }) => {
        async function captureScreen(name: string) {
          await page.waitForTimeout(SETTLE_TIME_MS);
          await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
          expect.soft(await listSeriousViolations(page), name).toEqual([]);
        }
        await runScenario({ app, page, t, captureScreen });
      });
    });
  }
}
