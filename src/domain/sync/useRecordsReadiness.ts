import { loadRecords, useActiveRecords } from "./activeRecords";
import { useSyncRunStore } from "./syncScheduler";

interface RecordsReadiness {
  isReady: boolean;
  loadError: unknown;
  retryLoad: () => void;
}

/** Records are ready once storage is read and, on a new phone, the first pull has been tried. */
export function useRecordsReadiness(): RecordsReadiness {
  const isLoaded = useActiveRecords((state) => state.isLoaded);
  const loadError = useActiveRecords((state) => state.loadError);
  const store = useActiveRecords((state) => state.store);
  const isFirstPullRunning = useSyncRunStore(
    (run) => run.isRunning && !run.error && !store?.checkpoint.clock,
  );
  return { isReady: isLoaded && !isFirstPullRunning, loadError, retryLoad: loadRecords };
}
