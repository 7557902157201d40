import { cleanup } from "@testing-library/react-native";

import { unloadDrafts } from "../src/domain/drafts/draftStore";
import { restoreSession } from "../src/domain/session/sessionLifecycle";
import { loadRecords, useActiveRecords } from "../src/domain/sync/activeRecords";
import { stopSync } from "../src/domain/sync/syncScheduler";
import { writeLastActivityTime } from "../src/services/storage/sessionStorage";

/** Drops the screens, records and drafts in memory, and starts again within the idle timeout. */
export async function restartApp(): Promise<void> {
  cleanup();
  stopSync();
  unloadDrafts();
  useActiveRecords.setState(useActiveRecords.getInitialState());

  await writeLastActivityTime(Date.now());
  await restoreSession();
  await loadRecords();
}
