import { invalidateTopics } from "../cache/queryClient";
import { requestSync } from "../sync/syncScheduler";

/** Syncs the fields and resolves once their health has been fetched again. */
export function refreshFields(): Promise<void> {
  requestSync();
  return invalidateTopics(["imagery"]);
}
