import type { Field } from "../../../domain/fields/useFields";

export function WeatherTab(_props: { field: Field }) {
  return null;
}
