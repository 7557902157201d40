import { existsSync } from "node:fs";
import path from "node:path";

// A test that starts a server of its own uses the ports after these two.
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  // The headless shell is preferred because it starts no browser interface.
  const candidates = ["chromium-headless-shell", "chromium"].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Install chromium on PATH or set CHROMIUM_PATH");
  return executablePath;
}
