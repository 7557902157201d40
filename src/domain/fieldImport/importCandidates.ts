import type { ImportedShape } from "../../services/fieldImport/boundaryFiles";
import type { Coordinate } from "../../shared/utils/geometry";
import type { Field } from "../fields/useFields";
import { createRecordIdentity } from "../sync/recordActions";

/** A shape with the identity that it will have as a field, so saving twice adds it once. */
export interface ImportCandidate extends ImportedShape {
  id: string;
  createdAt: string;
  /** The name of a saved field with the same boundary. */
  duplicateOf: string | null;
}

function serializePolygon(polygon: Coordinate[]): string {
  return polygon.map(({ lat, lng }) => `${lat},${lng}`).join(" ");
}

export function buildCandidates(shapes: ImportedShape[], fields: Field[]): ImportCandidate[] {
  const fieldNames = new Map(fields.map((field) => [serializePolygon(field.polygon), field.name]));
  return shapes.map((shape, index) => {
    const { id, createdAt } = createRecordIdentity();
    return {
      ...shape,
      id,
      // Fields are listed by creation time, and the offset keeps them in file order.
      createdAt: new Date(Date.parse(createdAt) + index).toISOString(),
      duplicateOf: fieldNames.get(serializePolygon(shape.polygon)) ?? null,
    };
  });
}
