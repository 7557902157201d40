import type { Schemas } from "../api/apiTypes";

/** The content of each kind of record. `updatedAt` belongs to the sync engine. */
export interface RecordData {
  field: Omit<Schemas["FieldRead"], "updatedAt">;
  note: Omit<Schemas["NoteRead"], "updatedAt">;
  product: Omit<Schemas["ProductRead"], "updatedAt">;
  /** `amount` is integer kuruş. */
  budget_entry: Omit<Schemas["BudgetEntryRead"], "updatedAt" | "amount"> & { amount: number };
}

export type RecordKind = keyof RecordData;

/** One write of a record. `data` is null for a deletion; `updatedAt` is in epoch milliseconds. */
export type RecordVersion = {
  [Kind in RecordKind]: {
    kind: Kind;
    id: string;
    updatedAt: number;
    data: RecordData[Kind] | null;
  };
}[RecordKind];

export interface ChangePage {
  versions: RecordVersion[];
  nextCursor: string;
  hasMore: boolean;
  serverTime: number;
}

export interface SyncTransport {
  fetchChanges(cursor: string, signal: AbortSignal): Promise<ChangePage>;
  /** Resolves to the version that wins on the server. */
  uploadVersion(version: RecordVersion, signal: AbortSignal): Promise<RecordVersion>;
}
