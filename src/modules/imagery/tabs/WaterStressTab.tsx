import type { Field } from "../../../domain/fields/useFields";

export function WaterStressTab(_props: { field: Field }) {
  return null;
}
