import type { Field } from "../../../domain/fields/useFields";

export function DiseaseTab(_props: { field: Field }) {
  return null;
}
