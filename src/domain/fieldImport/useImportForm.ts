import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useDraftForm, type DraftForm } from "../drafts/useDraftForm";
import { createCultivationSchema } from "../fields/cultivation";
import type { ImportCandidate } from "./importCandidates";

function createImportSchema(t: TFunction) {
  return createCultivationSchema(t).extend({
    step: z.enum(["selection", "details"]),
    candidates: z.array(z.custom<ImportCandidate>()),
    selectedIds: z.array(z.string()),
  });
}

type ImportSchema = ReturnType<typeof createImportSchema>;

const DEFAULT_VALUES: z.input<ImportSchema> = {
  step: "selection",
  candidates: [],
  selectedIds: [],
  crop: null,
  sowingDate: null,
  irrigation: null,
};

export function useImportForm(): DraftForm<z.input<ImportSchema>, z.output<ImportSchema>> {
  const { t } = useTranslation();
  return useDraftForm({
    draftKey: "fieldImport",
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(createImportSchema(t)),
  });
}
