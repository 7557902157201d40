import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { darkColors, lightColors } from "../../src/shared/styles/colors";
import type { AppDriver } from "./AppDriver";
import { expect, test } from "./fixtures";
import { listLayoutFaults } from "./layoutChecks";

const SETTLE_TIME_MS = 400;
const THEME_TIMEOUT_MS = 5000;

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const COMMON_PHONE = { width: 360, height: 740 };

const VARIANTS = {
  "tr-390": { locale: "tr-TR", viewport: LARGE_PHONE, fontScale: 1 },
  "en-390": { locale: "en-GB", viewport: LARGE_PHONE, fontScale: 1 },
  "tr-320": { locale: "tr-TR", viewport: SMALL_PHONE, fontScale: 1 },
  "en-320": { locale: "en-GB", viewport: SMALL_PHONE, fontScale: 1 },
  "tr-large-text": { locale: "tr-TR", viewport: COMMON_PHONE, fontScale: 2 },
};

interface ScenarioContext {
  app: AppDriver;
  page: Page;
  t: TFunction;
  /**
   * Writes `screenshots/<variant>-<theme>/<name>.png`, in both themes at the normal text size.
   * Fails on a layout fault or a serious accessibility finding.
   */
  captureScreen: (name: string) => Promise<void>;
}

async function listSeriousViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.setLegacyMode().exclude(".status-bar").analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Runs in the page. */
function hasBackgroundColor(color: string): boolean {
  const { style } = document.createElement("div");
  style.color = color;
  return [...document.querySelectorAll("#root div")].some(
    (element) => getComputedStyle(element).backgroundColor === style.color,
  );
}

/** Resolves once the app has rendered in `colorScheme`. */
async function switchTheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  const { background } = colorScheme === "dark" ? darkColors : lightColors;
  // Chromium fires no change event if a render reads the media query first, so the switch repeats.
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === "dark" ? "light" : "dark" });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(hasBackgroundColor, background, { timeout: THEME_TIMEOUT_MS });
  }).toPass();
}

async function captureLightTheme(page: Page, variant: string, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({
    path: `screenshots/${variant}-light/${name}.png`,
    animations: "disabled",
  });
  expect.soft(await page.evaluate(listLayoutFaults), name).toEqual([]);
  expect.soft(await listSeriousViolations(new AxeBuilder({ page })), name).toEqual([]);
}

async function captureDarkTheme(page: Page, variant: string, name: string): Promise<void> {
  await switchTheme(page, "dark");
  await page.screenshot({
    path: `screenshots/${variant}-dark/${name}.png`,
    animations: "disabled",
  });
  const contrastCheck = new AxeBuilder({ page }).withRules("color-contrast");
  expect.soft(await listSeriousViolations(contrastCheck), `${name} (dark)`).toEqual([]);
  await switchTheme(page, "light");
}

/** Runs `runScenario` once for each variant. */
export function defineScreenshots(
  title: string,
  runScenario: (context: ScenarioContext) => Promise<void>,
): void {
  for (const [variant, { fontScale, ...options }] of Object.entries(VARIANTS)) {
    test.describe(variant, () => {
      test.use({ ...options, deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } });
      test(title, async ({ app, page, t }) => {
        async function captureScreen(name: string) {
          await captureLightTheme(page, variant, name);
          if (fontScale === 1) await captureDarkTheme(page, variant, name);
        }
        await page.addInitScript(
          (scale) => localStorage.setItem("fontScale", `${scale}`),
          fontScale,
        );
        await runScenario({ app, page, t, captureScreen });
      });
    });
  }
}
