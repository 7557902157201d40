import type { Page } from "@playwright/test";

import { ADVISORY_PATH } from "./weather";

/** Returns a function that counts the fields whose forecast and latest health map have arrived. */
export function trackPrefetch(page: Page): () => { advisoryCount: number; overlayCount: number } {
  const receivedPaths = new Set<string>();
  const advisoryPaths = new Set<string>();
  const latestOverlayPaths = new Map<string, string>();

  page.on("response", async (response) => {
    const { pathname } = new URL(response.url());
    if (!response.ok() || !pathname.startsWith("/fields/")) return;
    // An overlay is not JSON, and an aborted response has no body.
    const body = await response.json().catch(() => null);
    receivedPaths.add(pathname);
    if (ADVISORY_PATH.test(pathname) && body?.weather) advisoryPaths.add(pathname);
    if (pathname.endsWith("/observations"))
      latestOverlayPaths.set(pathname, body?.at(-1)?.imageUrl);
  });

  return () => ({
    advisoryCount: advisoryPaths.size,
    overlayCount: [...latestOverlayPaths.values()].filter((path) => receivedPaths.has(path)).length,
  });
}
