import type { Field } from "../../../domain/fields/useFields";

export function NotesTab(_props: { field: Field }) {
  return null;
}
