import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { Schemas } from "../../src/services/api/apiTypes";
import type { AppDriver, Login } from "./AppDriver";

const SAMPLE_PHOTO_PATH = "dev/map/satellite.jpg";
/** Inside the populated farm's field Kuyubaşı. */
export const POSITION_IN_FIELD = { latitude: 37.8022, longitude: 32.7034 };

export function getNoteCard(page: Page, text: string): Locator {
  return page.getByRole("button", { name: text });
}

export async function addLibraryPhotos(page: Page, t: TFunction, count: number): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: t("notes.photos.library") }).click();
  await (await fileChooser).setFiles(Array<string>(count).fill(SAMPLE_PHOTO_PATH));
  await page.getByText(t("notes.photos.label", { number: count, total: 4 })).waitFor();
}

export async function saveNoteText(app: AppDriver, t: TFunction, text: string): Promise<void> {
  await app.getInput(t("notes.text")).fill(text);
  await app.getButton(t("common.save")).click();
  await app.getInput(t("notes.text")).waitFor({ state: "hidden" });
}

/** Signs in through the API, as the same farmer on another phone. */
export async function createRecordClient(app: AppDriver, page: Page, login: Login) {
  const headers: Record<string, string> = {};

  async function sendRequest(method: string, path: string, data?: object) {
    const options = { method, data, headers, failOnStatusCode: true };
    return (await page.request.fetch(app.apiUrl + path, options)).json();
  }

  const { challengeId } = await sendRequest("POST", "/auth/login", login);
  const { code } = await sendRequest("GET", `/dev/sms?phone=${encodeURIComponent(login.phone)}`);
  const { token } = await sendRequest("POST", "/auth/verify", { challengeId, code });
  headers.Authorization = `Bearer ${token}`;

  async function listRecords() {
    const changes: Schemas["ChangePage"] = await sendRequest("GET", "/sync/changes");
    return changes.items.map(({ record }) => record);
  }

  return {
    listRecords,
    async getNote(text: string): Promise<Schemas["NoteRead"]> {
      const notes = (await listRecords()).filter((record) => "text" in record);
      const note = notes.find((record) => record.text.includes(text));
      if (!note) throw new Error(`No note contains text=${text}`);
      return note;
    },
    saveNote: (note: Schemas["NoteRead"]) =>
      sendRequest("PUT", `/notes/${note.id}`, { ...note, updatedAt: new Date().toISOString() }),
    deleteField: (fieldId: string) =>
      sendRequest("DELETE", `/fields/${fieldId}?updatedAt=${new Date().toISOString()}`),
    async getPhotoStatus({ id, photos }: Schemas["NoteRead"]): Promise<number> {
      const url = `${app.apiUrl}/notes/${id}/photos/${photos[0]}`;
      return (await page.request.get(url, { headers })).status();
    },
  };
}

/** Moves the phone's clock past the idle timeout and waits for Sign-in. */
export async function expireIdleSession(page: Page, t: TFunction): Promise<void> {
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await page.getByText(t("auth.sessionExpired")).waitFor();
}
