import { useTranslation } from "react-i18next";

import type { AnyRecordData } from "../../domain/sync/syncEntry";
import { useFormatters } from "../../shared/i18n/useFormatters";

/** Returns a function that gives the line by which the farmer recognises a record. */
export function useRecordTitle(): (data: AnyRecordData) => string {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  return (data) => {
    if ("name" in data) return data.name;
    if ("text" in data) return data.text || t(`notes.tags.${data.tag}`);
    const type = t(`sync.entryTypes.${data.type}`);
    return `${type} ${formatAmount(data.amount)} · ${formatDate(data.date, "short")}`;
  };
}
