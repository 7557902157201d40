import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { showToast } from "../../shared/utils/toast";
import { useBudgetLabels } from "./budgetLabels";
import type { BudgetEntry } from "./budgetRecords";
import { buildEntriesCsv } from "./entriesCsv";

/** Shares a non-empty list of entries, given newest first, as a chronological CSV file. */
export function useExportEntries(): UseMutationResult<void, Error, BudgetEntry[]> {
  const { t } = useTranslation();
  const labels = useBudgetLabels();
  return useMutation({
    mutationFn(entries) {
      const rows = [...entries].reverse();
      return getDeviceAdapters().sharing.shareFile({
        name: t("budget.export.fileName", { start: rows[0]?.date, end: rows.at(-1)?.date }),
        mimeType: "text/csv",
        content: new TextEncoder().encode(buildEntriesCsv(rows, labels, t)),
      });
    },
    onError: () => showToast("error", t("budget.export.failed")),
  });
}
