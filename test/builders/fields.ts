import type { RecordData } from "../../src/services/sync/records";
import type { FakeApi } from "../fakeApi";

/** Makes `api` serve `fields` as synced records. */
export function serveFields(api: FakeApi, fields: RecordData["field"][]): void {
  api.setResponse("get", "/sync/changes", {
    items: fields.map((field) => ({
      kind: "field" as const,
      record: { ...field, updatedAt: field.createdAt },
    })),
    nextCursor: "1",
    hasMore: false,
    serverTime: new Date().toISOString(),
  });
}
