import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useDraftForm, type DraftForm } from "../drafts/useDraftForm";
import { findBoundaryProblem } from "./boundaryRules";
import { createCultivationSchema } from "./cultivation";
import type { Field } from "./useFields";

export const MAX_NAME_LENGTH = 60;

function createFieldSchema(t: TFunction) {
  return z.object({
    step: z.enum(["boundary", "details"]),
    name: z
      .string()
      .trim()
      .min(1, t("fields.errors.nameRequired"))
      .max(MAX_NAME_LENGTH, t("fields.errors.nameTooLong")),
    polygon: z
      .array(z.object({ lat: z.number(), lng: z.number() }))
      .superRefine((polygon, context) => {
        const problem = findBoundaryProblem(polygon);
        if (problem) context.addIssue(t(`fields.boundaryProblems.${problem}`));
      }),
    ...createCultivationSchema(t).shape,
  });
}

type FieldSchema = ReturnType<typeof createFieldSchema>;
export type FieldFormValues = z.input<FieldSchema>;

/** A new field starts on the map, and a saved one on its details. */
export function getFirstStep(field: Field | undefined): FieldFormValues["step"] {
  return field ? "details" : "boundary";
}

/** The form of `field`, or of a new field. The step is part of the draft, so it is restored too. */
export function useFieldForm(field?: Field): DraftForm<FieldFormValues, z.output<FieldSchema>> {
  const { t } = useTranslation();
  const defaultValues: FieldFormValues = {
    step: getFirstStep(field),
    name: field?.name ?? "",
    polygon: field?.polygon ?? [],
    crop: field?.crop ?? null,
    sowingDate: field?.sowingDate ?? null,
    irrigation: field?.irrigation ?? null,
  };
  return useDraftForm({
    draftKey: `field/${field?.id ?? "new"}`,
    defaultValues,
    resolver: zodResolver(createFieldSchema(t)),
  });
}
