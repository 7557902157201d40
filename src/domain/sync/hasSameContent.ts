import type { AnyRecordData } from "./syncEntry";

// The server computes the area, bounds the creation time and clears the id of a deleted field.
const SERVER_ASSIGNED_KEYS = ["areaHa", "createdAt", "fieldId"];
const COORDINATE_KEYS = ["lat", "lng"];

function serializeContent(data: AnyRecordData, keys: string[]): string {
  const trimmedEntries = Object.entries(data).map(([key, value]) => [
    key,
    typeof value === "string" ? value.trim() : value,
  ]);
  return JSON.stringify(Object.fromEntries(trimmedEntries), [...keys, ...COORDINATE_KEYS]);
}

/**
 * Returns whether the server holds what was sent; null is a deletion. Timestamps cannot tell,
 * because two phones can send the same one.
 */
export function hasSameContent(stored: AnyRecordData | null, sent: AnyRecordData | null): boolean {
  if (!stored || !sent) return stored === sent;
  const keys = Object.keys(stored).filter((key) => !SERVER_ASSIGNED_KEYS.includes(key));
  return serializeContent(stored, keys) === serializeContent(sent, keys);
}
