import { buildBudgetEntry, buildField } from "../../../test/builders/records";
import { hasSameContent } from "./hasSameContent";

const field = buildField({ name: "Kuyubaşı" });

test("ignores the server's trimming and its own area", () => {
  expect(hasSameContent(field, { ...field, name: " Kuyubaşı ", areaHa: 11.7301 })).toBe(true);
});

test("ignores a field id that the server cleared", () => {
  const entry = buildBudgetEntry({ fieldId: null });

  expect(hasSameContent(entry, { ...entry, fieldId: field.id })).toBe(true);
});

test("ignores the order of keys", () => {
  const polygon = field.polygon.map(({ lat, lng }) => ({ lng, lat }));

  expect(hasSameContent(field, { ...field, polygon })).toBe(true);
});

test("detects a moved boundary", () => {
  const polygon = field.polygon.map(({ lat, lng }) => ({ lat: lat + 0.001, lng }));

  expect(hasSameContent(field, { ...field, polygon })).toBe(false);
});
