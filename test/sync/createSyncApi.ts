import { waitFor } from "@testing-library/react-native";

import { requestSync, useSyncRunStore } from "../../src/domain/sync/syncScheduler";
import type { Schemas } from "../../src/services/api/apiTypes";
import type { RecordData, RecordKind, RecordVersion } from "../../src/services/sync/records";
import { parseMinorUnits, serializeMinorUnits } from "../../src/shared/utils/money";
import { createFakeApi, type RecordedRequest } from "../fakeApi";
import { InMemorySyncServer } from "./InMemorySyncServer";

const RECORD_ROUTES = [
  ["field", "/fields/{field_id}"],
  ["note", "/notes/{note_id}"],
  ["product", "/products/{product_id}"],
  ["budget_entry", "/budget-entries/{entry_id}"],
] as const;

function getPathSegment({ url }: RecordedRequest, index: number): string {
  return url.split("/")[index + 1]!;
}

function parseVersion(kind: RecordKind, request: RecordedRequest): RecordVersion {
  const { updatedAt, ...data } = request.body ?? request.query;
  if (typeof data.amount === "string") data.amount = parseMinorUnits(data.amount);
  return {
    kind,
    id: getPathSegment(request, 1),
    updatedAt: Date.parse(String(updatedAt)),
    data: request.method === "put" ? data : null,
  } as RecordVersion;
}

function serializeVersion({ id, data, ...version }: RecordVersion): object {
  const updatedAt = new Date(version.updatedAt).toISOString();
  if (!data) return { id, updatedAt, isDeleted: true };
  return {
    ...data,
    updatedAt,
    ...("amount" in data && { amount: serializeMinorUnits(data.amount) }),
  };
}

export type SyncApi = ReturnType<typeof createSyncApi>;

/** A fake API whose sync and photo upload routes are served by an `InMemorySyncServer`. */
export function createSyncApi(server = new InMemorySyncServer()) {
  const api = createFakeApi();
  const uploadedPhotoIds: string[] = [];

  api.setResponse("get", "/sync/changes", ({ query }) => {
    const { versions, serverTime, ...page } = server.listChanges(String(query.cursor));
    const items = versions.map((version) => ({
      kind: version.kind,
      record: serializeVersion(version),
    }));
    return {
      ...page,
      items,
      serverTime: new Date(serverTime).toISOString(),
    } as Schemas["ChangePage"];
  });
  for (const [kind, path] of RECORD_ROUTES) {
    const handleWrite = (request: RecordedRequest) =>
      serializeVersion(server.writeVersion(parseVersion(kind, request))) as Schemas["Tombstone"];
    api.setResponse("put", path, handleWrite);
    api.setResponse("delete", path, handleWrite);
  }
  api.setResponse("get", "/notes/{note_id}/missing-photos", (request) => {
    const note = server.getVersion(getPathSegment(request, 1))?.data as RecordData["note"];
    return note.photos.filter((photoId) => !uploadedPhotoIds.includes(photoId));
  });
  api.setResponse("put", "/notes/{note_id}/photos/{photo_id}", (request) => {
    uploadedPhotoIds.push(getPathSegment(request, 3));
    return undefined;
  });

  /** Writes a record, or deletes it when `data` is null, as another phone does now. */
  function writeRemoteRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    data: RecordData[Kind] | null,
  ) {
    const updatedAt = Math.max(Date.now(), (server.getVersion(id)?.updatedAt ?? 0) + 1);
    server.writeVersion({ kind, id, data, updatedAt } as RecordVersion);
  }

  return { ...api, server, uploadedPhotoIds, writeRemoteRecord };
}

/** Requests a sync run and waits until no run is active or queued. */
export async function completeSync(): Promise<void> {
  const initialState = useSyncRunStore.getState();
  requestSync();
  await waitFor(() => {
    expect(useSyncRunStore.getState()).not.toBe(initialState);
    expect(useSyncRunStore.getState().isRunning).toBe(false);
  });
}
