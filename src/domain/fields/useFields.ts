import { useSessionStore } from "../session/sessionStore";
import type { LocalRecord } from "../sync/activeRecords";
import { useRecords } from "../sync/useRecords";

const MAX_FIELD_COUNT = 50;

export type Field = LocalRecord<"field">;

export function useFields(): Field[] {
  return useRecords("field");
}

/** Returns the field chosen in Settings, or the first field until one is chosen. */
export function useDefaultField(): Field | undefined {
  const fields = useFields();
  const defaultFieldId = useSessionStore((session) => session.profile?.defaultFieldId);
  return fields.find((field) => field.id === defaultFieldId) ?? fields[0];
}

/** Returns how many more fields the farmer may add. */
export function useRemainingFieldCount(): number {
  return Math.max(0, MAX_FIELD_COUNT - useFields().length);
}
