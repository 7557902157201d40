import { defineConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from "./e2e/support/environment";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.screenshots.ts", timeout: 300_000 },
    {
      name: "benchmark",
      testDir: "benchmarks",
      testMatch: "screens.ts",
      timeout: 900_000,
      workers: 1,
    },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "tr-TR",
    timezoneId: "Europe/Istanbul",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-background-networking", "--disable-gpu"],
    },
  },
  webServer: [
    {
      command: "poetry -C server run python -m dev --temporary --no-loan-officer",
      env: { DEV_API_PORT: String(API_PORT), DEV_PREVIEW_PORT: String(PREVIEW_PORT) },
      url: `${API_URL}/health/ready`,
      timeout: 180_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
    },
    {
      command: `serve dev/dist --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-compression --no-clipboard`,
      env: { NO_UPDATE_CHECK: "1" },
      url: PREVIEW_URL,
    },
  ],
});
