import type { RecordKind } from "../../services/sync/records";
import type { RecordStore } from "./RecordStore";
import type { AnyRecordData, SyncEntry } from "./syncEntry";

// Field deletions free room under the field limit, parents precede their children, and a product
// can be deleted only after its entries have moved.
const UPLOAD_ORDER: `${"save" | "delete"} ${RecordKind}`[] = [
  "delete field",
  "delete note",
  "delete budget_entry",
  "save field",
  "save product",
  "save budget_entry",
  "delete product",
  "save note",
];

function getUploadRank({ kind, pendingWrite }: SyncEntry): number {
  const data = pendingWrite?.data;
  // Photos can time out on a connection that still carries text, and a timeout ends the run.
  if (data && "photos" in data && data.photos.length > 0) return UPLOAD_ORDER.length;
  return UPLOAD_ORDER.indexOf(`${data ? "save" : "delete"} ${kind}`);
}

export function sortForUpload(entries: SyncEntry[]): SyncEntry[] {
  return [...entries].sort((left, right) => getUploadRank(left) - getUploadRank(right));
}

/** True while a new field or product that `data` refers to is still waiting for its upload. */
export function hasPendingParent(store: RecordStore, data: AnyRecordData): boolean {
  const parentIds = ["fieldId" in data && data.fieldId, "productId" in data && data.productId];
  return parentIds.some((id) => {
    const parent = id ? store.getEntry(id) : undefined;
    return parent?.pendingWrite?.refusal === null && !parent.serverVersion?.data;
  });
}
