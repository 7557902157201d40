import { isUnreachable } from "../../shared/utils/ApiError";
import type { Field } from "../fields/useFields";
import { isBeingAnalysed } from "../imagery/analysisStatus";
import { getWaterStressOverlay } from "../imagery/observations";
import { buildHealthQuery } from "../imagery/useFieldHealth";
import { buildImageryQuery } from "../imagery/useFieldImagery";
import { buildOverlayQuery, type OverlayLayer, type OverlayReference } from "../imagery/useOverlay";
import { HOUR_MS } from "../weather/advisory";
import { buildAdvisoryQuery } from "../weather/useAdvisory";
import { refreshCachedQuery } from "./refreshCachedQuery";

const MAX_CONCURRENT_TASKS = 2;
// Leaves a sixth of the user's cache for other reads, which the prefetch must not evict.
const MAX_CHARACTER_COUNT = 5_000_000;
const HEALTH_MAX_AGE_MS = HOUR_MS;
const ADVISORY_MAX_AGE_MS = HOUR_MS;
const IMAGERY_MAX_AGE_MS = 12 * HOUR_MS;
const INCOMPLETE_MAX_AGE_MS = 5000;

interface PrefetchContext {
  userId: string;
  signal: AbortSignal;
}

interface TaskResult {
  cachedData: unknown;
  /** False while the server is still computing the data. */
  isComplete: boolean;
}

async function prefetchHealth({ userId, signal }: PrefetchContext): Promise<TaskResult> {
  const cachedData = await refreshCachedQuery(buildHealthQuery(userId), {
    getMaxAgeMs: () => HEALTH_MAX_AGE_MS,
    signal,
  });
  return { cachedData, isComplete: true };
}

async function prefetchAdvisory(context: PrefetchContext, field: Field): Promise<TaskResult> {
  const advisory = await refreshCachedQuery(buildAdvisoryQuery(context.userId, field), {
    getMaxAgeMs: (data) => (data?.weather ? ADVISORY_MAX_AGE_MS : INCOMPLETE_MAX_AGE_MS),
    signal: context.signal,
  });
  return { cachedData: advisory, isComplete: Boolean(advisory?.weather) };
}

async function prefetchOverlay(
  { userId, signal }: PrefetchContext,
  overlay: OverlayReference | undefined,
  layer: OverlayLayer,
): Promise<string | null> {
  if (!overlay || signal.aborted) return null;
  return refreshCachedQuery(buildOverlayQuery(userId, overlay, layer), {
    getMaxAgeMs: () => Infinity,
    signal,
  });
}

async function prefetchImagery(context: PrefetchContext, field: Field): Promise<TaskResult> {
  const imagery = await refreshCachedQuery(buildImageryQuery(context.userId, field), {
    getMaxAgeMs: ({ analysis }) =>
      isBeingAnalysed(field, analysis) ? INCOMPLETE_MAX_AGE_MS : IMAGERY_MAX_AGE_MS,
    signal: context.signal,
  });
  const latest = imagery.observations.at(-1);
  const overlayUris = [
    await prefetchOverlay(context, latest?.overlay, "health"),
    await prefetchOverlay(context, latest && getWaterStressOverlay(latest), "water_stress"),
  ];
  return {
    cachedData: [imagery, overlayUris],
    isComplete: !isBeingAnalysed(field, imagery.analysis),
  };
}

/**
 * Caches what the advisory tabs of the synced `fields` show, forecasts first.
 * Returns false if a request failed or the server is still computing a result.
 */
export async function prefetchAdvice(context: PrefetchContext, fields: Field[]): Promise<boolean> {
  const tasks = [
    () => prefetchHealth(context),
    ...fields.map((field) => () => prefetchAdvisory(context, field)),
    ...fields.map((field) => () => prefetchImagery(context, field)),
  ];
  let characterCount = 0;
  let isComplete = true;

  async function runTasks() {
    for (let task = tasks.shift(); task; task = tasks.shift()) {
      if (context.signal.aborted || characterCount >= MAX_CHARACTER_COUNT) return;
      try {
        const result = await task();
        characterCount += JSON.stringify(result.cachedData).length;
        isComplete &&= result.isComplete;
      } catch (error) {
        isComplete = false;
        if (isUnreachable(error)) return;
      }
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_TASKS }, runTasks));
  return isComplete;
}
