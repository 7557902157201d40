import type { TFunction } from "i18next";
import { z } from "zod";

import type { RecordData } from "../../services/sync/records";

export const MAX_TEXT_LENGTH = 1000;
export const MAX_PHOTO_COUNT = 4;

export type NoteTag = RecordData["note"]["tag"];
export const NOTE_TAGS = ["pest", "disease", "weed", "nutrient", "other"] satisfies NoteTag[];

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function createNoteSchema(t: TFunction, fieldIds: string[]) {
  return z
    .object({
      fieldId: z.string().refine((id) => fieldIds.includes(id), t("notes.errors.fieldRequired")),
      tag: z.enum(NOTE_TAGS),
      text: z
        .string()
        .trim()
        .refine((text) => countCharacters(text) <= MAX_TEXT_LENGTH, {
          error: ({ input }) =>
            t("notes.errors.tooLong", { excess: countCharacters(String(input)) - MAX_TEXT_LENGTH }),
        }),
      photos: z.array(z.string()).max(MAX_PHOTO_COUNT),
      location: z
        .object({ lat: z.number(), lng: z.number() })
        .nullable()
        .refine((location) => location !== null, t("notes.errors.locationRequired")),
    })
    .refine(({ text, photos }) => text !== "" || photos.length > 0, {
      path: ["text"],
      error: t("notes.errors.contentRequired"),
    });
}

export type NoteFormValues = z.input<ReturnType<typeof createNoteSchema>>;
export type ValidNoteValues = z.output<ReturnType<typeof createNoteSchema>>;

/** A field has one draft of a new note, and each stored note has its own. */
export function getNoteDraftKey({
  fieldId,
  noteId,
}: {
  fieldId?: string;
  noteId?: string;
}): string {
  return noteId ? `note/${noteId}` : `note/new/${fieldId}`;
}
