import type { Field } from "../../../domain/fields/useFields";

export function OperationsTab(_props: { field: Field }) {
  return null;
}
