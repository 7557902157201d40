import {
  resolveDrawdown,
  sendDrawdown,
  type Drawdown,
  type DrawdownRequest,
} from "../../services/loans/drawdownApi";
import { getUserStorage } from "../../services/storage/storage";
import { isRefusal } from "../../shared/utils/ApiError";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";
import { logWarning } from "../../shared/utils/logger";
import { queryClient } from "../cache/queryClient";
import { setDraft } from "../drafts/draftStore";
import { getDrawdownDraftKey } from "./useDrawdownForm";
import { getDrawdownQueryKey } from "./useDrawdowns";

const ATTEMPT_KEY = "drawdownAttempt";

/**
 * A drawdown request whose outcome the farmer has not seen yet. It is stored before the request
 * is sent, and no other drawdown is sent until it has been dismissed.
 */
export type DrawdownAttempt =
  | { status: "pending" | "failed"; request: DrawdownRequest }
  | { status: "completed"; request: DrawdownRequest; drawdownId: string };

// Resolving a request invalidates its code, so it must wait while that request is being sent.
const runInOrder = createSerialQueue();

export function getAttemptQueryKey(userId: string) {
  return [userId, "banking", ATTEMPT_KEY] as const;
}

function readAttempt(userId: string): Promise<DrawdownAttempt | null> {
  return getUserStorage(userId).readValue(ATTEMPT_KEY);
}

function writeAttempt(userId: string, attempt: DrawdownAttempt): Promise<void> {
  return getUserStorage(userId).writeValue(ATTEMPT_KEY, attempt);
}

function deleteAttempt(userId: string): Promise<void> {
  return getUserStorage(userId).removeKeys([ATTEMPT_KEY]);
}

async function recordOutcome(
  userId: string,
  request: DrawdownRequest,
  drawdown: Drawdown | null,
): Promise<DrawdownAttempt> {
  let attempt: DrawdownAttempt = { status: "failed", request };
  if (drawdown) {
    attempt = { status: "completed", request, drawdownId: drawdown.id };
    setDraft(userId, getDrawdownDraftKey(request.offerId), undefined);
    queryClient.setQueryData(getDrawdownQueryKey(userId, drawdown.id), drawdown);
    // The attempt's own query is excluded, because it can be the caller.
    void queryClient.invalidateQueries({
      queryKey: [userId, "banking"],
      predicate: ({ queryKey }) => !queryKey.includes(ATTEMPT_KEY),
    });
  }
  // After a failed write the stored attempt stays pending, and resolves to the same outcome again.
  await writeAttempt(userId, attempt).catch((error: unknown) =>
    logWarning("drawdown_outcome_write_failed", error),
  );
  return attempt;
}

/**
 * True when the server has judged the drawdown and refused it. A 4xx without a problem `code` can
 * come from a proxy after the commit, and a 401 can answer a retransmission of a committed request.
 */
function isDrawdownRefusal(error: unknown): boolean {
  return isRefusal(error) && error.code !== undefined && error.status !== 401;
}

/** Sends `request`, unless an earlier attempt exists. Rejects only when nothing was drawn. */
export function submitAttempt(
  userId: string,
  request: DrawdownRequest,
  code: string,
): Promise<DrawdownAttempt> {
  return runInOrder(async () => {
    const earlierAttempt = await readAttempt(userId);
    if (earlierAttempt) return earlierAttempt;
    const pendingAttempt = { status: "pending", request } as const;
    await writeAttempt(userId, pendingAttempt);
    try {
      return await recordOutcome(userId, request, await sendDrawdown(request, code));
    } catch (error) {
      if (!isDrawdownRefusal(error)) return pendingAttempt;
      await deleteAttempt(userId);
      throw error;
    }
  });
}

/** Asks the server for the outcome of the stored attempt, if that is still pending. */
export function resolveAttempt(userId: string): Promise<DrawdownAttempt | null> {
  return runInOrder(async () => {
    const attempt = await readAttempt(userId);
    if (attempt?.status !== "pending") return attempt;
    try {
      return await recordOutcome(userId, attempt.request, await resolveDrawdown(attempt.request));
    } catch (error) {
      logWarning("drawdown_resolution_failed", error);
      return attempt;
    }
  });
}

/** Deletes the stored attempt once its outcome is known. */
export function dismissAttempt(userId: string): Promise<void> {
  return runInOrder(() => deleteAttempt(userId));
}
