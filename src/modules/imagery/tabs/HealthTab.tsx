import type { Field } from "../../../domain/fields/useFields";

export function HealthTab(_props: { field: Field }) {
  return null;
}
