import type { Field } from "../../../domain/fields/useFields";

export function ProblemsTab(_props: { field: Field }) {
  return null;
}
