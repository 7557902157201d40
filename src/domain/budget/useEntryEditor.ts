import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../shared/i18n/useFormatters";
import { useDraftForm } from "../drafts/useDraftForm";
import { useFields } from "../fields/useFields";
import { createRecordIdentity, deleteRecords, saveRecords } from "../sync/recordActions";
import { useRecords } from "../sync/useRecords";
import type { BudgetEntry } from "./budgetRecords";
import {
  createEntrySchema,
  createNewEntryValues,
  toEntryFormValues,
  type EntryContent,
} from "./entryForm";
import { selectPeriodOfDate } from "./periodStore";

export type EntryForm = ReturnType<typeof useEntryEditor>["form"];

/** Edits `entry`, or a new entry when it is undefined. */
export function useEntryEditor(entry: BudgetEntry | undefined) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const products = useRecords("product");
  const fields = useFields();
  // One identity per form, so that a double tap saves one entry.
  const [{ id, createdAt }] = useState(() => entry ?? createRecordIdentity());
  const draftForm = useDraftForm({
    draftKey: `budgetEntry/${entry?.id ?? "new"}`,
    defaultValues: entry ? toEntryFormValues(entry, language) : createNewEntryValues(products),
    resolver: zodResolver(createEntrySchema(t, language, { products, fields })),
  });

  const saveMutation = useMutation({
    mutationFn: (content: EntryContent) =>
      saveRecords("budget_entry", [{ id, createdAt, ...content }]),
    onSuccess(_result, { date }) {
      draftForm.discardDraft();
      selectPeriodOfDate(date);
    },
  });
  const deleteMutation = useMutation({
    mutationFn: () => deleteRecords("budget_entry", [id]),
    onSuccess: draftForm.discardDraft,
  });

  return { ...draftForm, saveMutation, deleteMutation };
}
