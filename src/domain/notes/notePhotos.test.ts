import { waitFor } from "@testing-library/react-native";

import { buildField, buildNote } from "../../../test/builders/records";
import {
  buildPickerResult,
  createFakePhotoPicker,
  RESIZED_PHOTO,
} from "../../../test/fakePhotoPicker";
import { signInFarmer } from "../../../test/renderApp";
import { restartApp } from "../../../test/restartApp";
import { corruptStoredValue, failStorageMethod } from "../../../test/storageFaults";
import { completeSync, createSyncApi, type SyncApi } from "../../../test/sync/createSyncApi";
import { listStoredPhotoIds, loadPhotoUri } from "../../services/notes/photoFiles";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { setDraft, useDraftStore } from "../drafts/draftStore";
import { signOut } from "../session/sessionLifecycle";
import { getRecordStore } from "../sync/activeRecords";
import { deleteRecords, saveRecords } from "../sync/recordActions";
import { addDraftPhotos } from "./draftPhotos";
import { runPhotoTask } from "./photoCleanup";

const PHOTO_PATH = "/notes/{note_id}/photos/{photo_id}";
const field = buildField();
const TARGET = { draftKey: `note/new/${field.id}`, savedPhotoIds: [] };

let api: SyncApi;
let picker: ReturnType<typeof createFakePhotoPicker>;
let userId: string;

function getDraft() {
  return useDraftStore.getState()[TARGET.draftKey] as { photos: string[] };
}

async function saveNoteWithPhotos(photoCount: number) {
  picker.launchLibrary.mockResolvedValue(buildPickerResult(photoCount));
  await addDraftPhotos(userId, TARGET, "library");
  const note = buildNote({ fieldId: field.id, photos: getDraft().photos });
  await saveRecords("note", [note]);
  setDraft(userId, TARGET.draftKey, undefined);
  await completeSync();
  return note;
}

/** Lists the files after the cleanups that are queued. */
function listPhotoFiles() {
  return runPhotoTask(() => listStoredPhotoIds(userId));
}

beforeEach(async () => {
  api = createSyncApi();
  api.writeRemoteRecord("field", field.id, field);
  picker = createFakePhotoPicker();
  userId = (await signInFarmer()).id;
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1280 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1280 }]]],
  [{ width: 800, height: 600 }, []],
])("a photo of %j is resized with %j", async (size, expectedCalls) => {
  picker.launchCamera.mockResolvedValue(buildPickerResult(1, size));

  await addDraftPhotos(userId, TARGET, "camera");

  expect(picker.resize.mock.calls).toEqual(expectedCalls);
});

test("a photo taken while Android killed the app joins its draft at the next start", async () => {
  setDraft(userId, TARGET.draftKey, { text: "Pas" });
  picker.launchCamera.mockReturnValue(new Promise(() => {}));
  void addDraftPhotos(userId, TARGET, "camera");
  picker.getPendingResult.mockResolvedValue(buildPickerResult(1));

  await restartApp();

  await waitFor(() => expect(getDraft()).toEqual({ text: "Pas", photos: [expect.any(String)] }));
  expect(await listPhotoFiles()).toEqual(getDraft().photos);
});

describe("upload", () => {
  test("three queued photos upload after a restart without reading the cache directory", async () => {
    api.simulateTimeout("get", "/sync/changes");
    const note = await saveNoteWithPhotos(3);
    const createUploadPart = jest.spyOn(getDeviceAdapters().files, "createUploadPart");

    await restartApp();
    api = createSyncApi(api.server);
    await completeSync();

    expect(api.uploadedPhotoIds).toEqual(note.photos);
    expect(createUploadPart.mock.calls.map(([file]) => file.uri)).toEqual(
      Array(3).fill(`data:image/jpeg;base64,${RESIZED_PHOTO.base64}`),
    );
  });

  test("a note stays pending until its photos have uploaded", async () => {
    api.simulateTimeout("put", PHOTO_PATH);

    const note = await saveNoteWithPhotos(1);

    expect(api.server.listRecords("note")).toEqual([note]);
    expect(getRecordStore().getEntry(note.id)?.pendingWrite).toMatchObject({ refusal: null });
  });

  test("an edit does not upload the photos again", async () => {
    const note = await saveNoteWithPhotos(2);

    await saveRecords("note", [{ ...note, text: "Pas yayılmış" }]);
    await completeSync();

    expect(api.uploadedPhotoIds).toEqual(note.photos);
  });

  test("photos upload even if another phone edited the note before they arrived", async () => {
    api.simulateTimeout("put", PHOTO_PATH);
    const note = await saveNoteWithPhotos(2);
    api = createSyncApi(api.server);
    api.writeRemoteRecord("note", note.id, { ...note, text: "Pas yayılmış" });

    await completeSync();

    expect(api.uploadedPhotoIds).toEqual(note.photos);
  });
});

test("a photo from another phone is downloaded once", async () => {
  api.setResponse("get", PHOTO_PATH, new ArrayBuffer(4) as never);
  const photo = { noteId: "note", photoId: "photo" };

  await loadPhotoUri(userId, photo, new AbortController().signal);
  const uri = await loadPhotoUri(userId, photo, new AbortController().signal);

  expect(uri).toBe("data:image/jpeg;base64,AAAAAA==");
  expect(api.listRequests("get", PHOTO_PATH)).toHaveLength(1);
});

describe("encryption", () => {
  test("a stored photo does not hold its plain bytes", async () => {
    await addDraftPhotos(userId, TARGET, "camera");

    const path = `note-photos/${userId}/${getDraft().photos[0]}`;
    const storedBytes = await getDeviceAdapters().files.readFile(path);
    expect(Buffer.from(storedBytes!).includes(RESIZED_PHOTO.base64, 0, "base64")).toBe(false);
  });

  test("the picker's and the resizer's copies are deleted", async () => {
    await addDraftPhotos(userId, TARGET, "camera");

    const { calls } = jest.mocked(getDeviceAdapters().files.deleteTemporaryFile).mock;
    expect(calls.map(([uri]) => uri)).toEqual(["file:///cache/picked-0.jpg", RESIZED_PHOTO.uri]);
  });

  test("a file from a backup, whose key is gone, is downloaded again", async () => {
    await getDeviceAdapters().files.writeFile(`note-photos/${userId}/photo`, new Uint8Array(64));
    api.setResponse("get", PHOTO_PATH, new ArrayBuffer(4) as never);

    const photo = { noteId: "note", photoId: "photo" };
    const uri = await loadPhotoUri(userId, photo, new AbortController().signal);

    expect(uri).toBe("data:image/jpeg;base64,AAAAAA==");
  });
});

describe("cleanup", () => {
  test("deletes the files of a deleted note only", async () => {
    const keptNote = await saveNoteWithPhotos(1);
    const deletedNote = await saveNoteWithPhotos(2);

    await deleteRecords("note", [deletedNote.id]);
    await completeSync();

    expect(await listPhotoFiles()).toEqual(keptNote.photos);
  });

  test("deletes the file of a discarded draft", async () => {
    await addDraftPhotos(userId, TARGET, "camera");

    setDraft(userId, TARGET.draftKey, undefined);
    await completeSync();

    expect(await listPhotoFiles()).toEqual([]);
  });

  test("deletes the draft of a deleted field and its file at the next start", async () => {
    await completeSync();
    await addDraftPhotos(userId, TARGET, "camera");
    await deleteRecords("field", [field.id]);
    await completeSync();

    await restartApp();
    await completeSync();

    expect(getDraft()).toBeUndefined();
    expect(await listPhotoFiles()).toEqual([]);
  });

  test("keeps the draft of an unreadable field", async () => {
    await completeSync();
    await corruptStoredValue(field.id);
    await addDraftPhotos(userId, TARGET, "camera");

    await restartApp();

    expect(getDraft().photos).toHaveLength(1);
  });

  test("keeps the file of a draft that could not be stored", async () => {
    failStorageMethod("multiSet");
    await addDraftPhotos(userId, TARGET, "camera");

    await completeSync();

    expect(await listPhotoFiles()).toEqual([getDraft().photos[0]]);
  });

  test("keeps the files of an unreadable note", async () => {
    api.simulateTimeout("get", "/sync/changes");
    const note = await saveNoteWithPhotos(1);
    await corruptStoredValue(note.id);

    await restartApp();
    await completeSync();

    expect(await listPhotoFiles()).toEqual(note.photos);
  });

  test("at sign-out keeps only the files of unsent notes and drafts", async () => {
    await saveNoteWithPhotos(2);
    api.simulateTimeout("put", PHOTO_PATH);
    const unsentNote = await saveNoteWithPhotos(1);
    await addDraftPhotos(userId, TARGET, "camera");
    const expectedIds = [...unsentNote.photos, ...getDraft().photos];

    await signOut();

    expect(await listPhotoFiles()).toEqual(expectedIds);
  });
});
