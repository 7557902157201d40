import type { RecordKind } from "../../services/sync/records";
import { useActiveRecords, type LocalRecord } from "./activeRecords";

const NO_RECORDS: never[] = [];

/** Returns the farmer's local records of `kind`, oldest first. The array changes only with them. */
export function useRecords<Kind extends RecordKind>(kind: Kind): LocalRecord<Kind>[] {
  const getRecords = useActiveRecords((state) => state.listGetters[kind]);
  return (getRecords?.() ?? NO_RECORDS) as LocalRecord<Kind>[];
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined,
): LocalRecord<Kind> | undefined {
  return useRecords(kind).find((record) => record.id === id);
}
