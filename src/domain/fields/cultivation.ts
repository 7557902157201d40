import type { TFunction } from "i18next";
import { z } from "zod";

import { tr as cropTexts } from "../../shared/i18n/resources/crops";
import type { Field } from "./useFields";

export const CROPS = Object.keys(cropTexts.names) as Field["crop"][];
export const IRRIGATION_TYPES: Field["irrigation"][] = ["none", "drip", "sprinkler", "flood"];

/** The inputs that the field editor and the boundary import share. */
export function createCultivationSchema(t: TFunction) {
  return z.object({
    crop: z
      .enum(CROPS)
      .nullable()
      .pipe(z.enum(CROPS, t("fields.errors.cropRequired"))),
    sowingDate: z.string().nullable(),
    irrigation: z
      .enum(IRRIGATION_TYPES)
      .nullable()
      .pipe(z.enum(IRRIGATION_TYPES, t("fields.errors.irrigationRequired"))),
  });
}

export type CultivationValues = z.input<ReturnType<typeof createCultivationSchema>>;
