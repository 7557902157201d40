import { spawn } from "node:child_process";
import { once } from "node:events";

import { AppDriver } from "./AppDriver";
import { API_PORT, PREVIEW_PORT } from "./environment";
import { test as base, expect } from "./fixtures";

const UNSEEDED_API_PORT = API_PORT + 2;
const STARTUP_TIMEOUT_MS = 180_000;
const SERVER_ARGUMENTS = "-C server run python -m dev --temporary --no-seed --no-loan-officer";

/** Its `app` talks to a server with an empty database. Only one test at a time can use it. */
export const test = base.extend({
  app: [
    async ({ page, t }, provide) => {
      const app = new AppDriver(page, t, UNSEEDED_API_PORT);
      const server = spawn("poetry", SERVER_ARGUMENTS.split(" "), {
        env: {
          ...process.env,
          DEV_API_PORT: String(UNSEEDED_API_PORT),
          DEV_PREVIEW_PORT: String(PREVIEW_PORT),
        },
        stdio: ["ignore", "ignore", "inherit"],
      });
      const serverExit = once(server, "exit");
      try {
        await expect(() =>
          page.request.get(`${app.apiUrl}/health/ready`, { failOnStatusCode: true }),
        ).toPass({ timeout: STARTUP_TIMEOUT_MS });
        await provide(app);
      } finally {
        server.kill("SIGTERM");
        await serverExit;
      }
    },
    { scope: "test", timeout: 2 * STARTUP_TIMEOUT_MS },
  ],
});
