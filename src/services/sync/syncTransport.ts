import { ApiError } from "../../shared/utils/ApiError";
import { parseMinorUnits, serializeMinorUnits } from "../../shared/utils/money";
import { requestApi } from "../api/apiClient";
import type { Schemas } from "../api/apiTypes";
import { uploadNote } from "../notes/uploadNote";
import type { RecordKind, RecordVersion, SyncTransport } from "./records";

type ServerRecord = Schemas["ChangePage"]["items"][number]["record"];

function toRecordVersion(kind: RecordKind, { updatedAt, ...content }: ServerRecord): RecordVersion {
  const data =
    "amount" in content ? { ...content, amount: parseMinorUnits(content.amount) } : content;
  return {
    kind,
    id: content.id,
    updatedAt: Date.parse(updatedAt),
    data: "isDeleted" in data ? null : data,
  } as RecordVersion;
}

function sendVersion(
  userId: string,
  version: RecordVersion,
  signal: AbortSignal,
): Promise<ServerRecord> {
  const { kind, id, data } = version;
  const updatedAt = new Date(version.updatedAt).toISOString();
  const query = { updatedAt };

  switch (kind) {
    case "field": {
      const path = { field_id: id };
      if (!data) return requestApi("delete", "/fields/{field_id}", { path, query, signal });
      return requestApi("put", "/fields/{field_id}", {
        path,
        body: { ...data, updatedAt },
        signal,
      });
    }
    case "note": {
      if (!data)
        return requestApi("delete", "/notes/{note_id}", { path: { note_id: id }, query, signal });
      return uploadNote(userId, { ...data, updatedAt }, signal);
    }
    case "product": {
      const path = { product_id: id };
      if (!data) return requestApi("delete", "/products/{product_id}", { path, query, signal });
      const body = { ...data, updatedAt };
      return requestApi("put", "/products/{product_id}", { path, body, signal });
    }
    case "budget_entry": {
      const path = { entry_id: id };
      if (!data) return requestApi("delete", "/budget-entries/{entry_id}", { path, query, signal });
      const body = { ...data, amount: serializeMinorUnits(data.amount), updatedAt };
      return requestApi("put", "/budget-entries/{entry_id}", { path, body, signal });
    }
  }
}

export function createSyncTransport(userId: string): SyncTransport {
  return {
    async fetchChanges(cursor, signal) {
      const page = await requestApi("get", "/sync/changes", { query: { cursor }, signal });
      return {
        versions: page.items.map(({ kind, record }) => toRecordVersion(kind, record)),
        nextCursor: page.nextCursor,
        hasMore: page.hasMore,
        serverTime: Date.parse(page.serverTime),
      };
    },
    async uploadVersion(version, signal) {
      const record = await sendVersion(userId, version, signal);
      // A 2xx from a proxy is not an acknowledgement.
      if (record.id !== version.id) throw new ApiError({ status: null });
      return toRecordVersion(version.kind, record);
    },
  };
}
