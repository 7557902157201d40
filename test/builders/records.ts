import { randomUUID } from "node:crypto";

import type { RecordData } from "../../src/services/sync/records";

let creationTime = Date.parse("2027-01-01T06:00:00Z");

/** Each record is newer than the previous one, so lists have a stable order. */
function buildIdentity() {
  creationTime += 1000;
  return { id: randomUUID() as string, createdAt: new Date(creationTime).toISOString() };
}

export function buildField(overrides: Partial<RecordData["field"]> = {}): RecordData["field"] {
  return {
    ...buildIdentity(),
    name: "Kuyubaşı",
    crop: "wheat",
    sowingDate: null,
    irrigation: "sprinkler",
    polygon: [
      { lat: 37.8, lng: 32.7 },
      { lat: 37.8, lng: 32.704 },
      { lat: 37.803, lng: 32.704 },
      { lat: 37.803, lng: 32.7 },
    ],
    areaHa: 11.73,
    ...overrides,
  };
}

export function buildNote(overrides: Partial<RecordData["note"]> = {}): RecordData["note"] {
  return {
    ...buildIdentity(),
    fieldId: randomUUID(),
    text: "Yapraklarda pas",
    photos: [],
    lat: 37.801,
    lng: 32.702,
    tag: "disease",
    ...overrides,
  };
}

export function buildProduct(
  overrides: Partial<RecordData["product"]> = {},
): RecordData["product"] {
  return { ...buildIdentity(), name: "Buğday", kind: "plant", ...overrides };
}

export function buildBudgetEntry(
  overrides: Partial<RecordData["budget_entry"]> = {},
): RecordData["budget_entry"] {
  return {
    ...buildIdentity(),
    productId: randomUUID(),
    fieldId: null,
    type: "expense",
    category: "fertilizer",
    amount: 400_000,
    date: "2027-05-13",
    quantity: null,
    unit: null,
    note: null,
    ...overrides,
  };
}
