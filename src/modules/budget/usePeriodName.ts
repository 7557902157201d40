import { useTranslation } from "react-i18next";

import type { Period } from "../../domain/budget/periods";
import { useFormatters } from "../../shared/i18n/useFormatters";
import { parseCalendarDate } from "../../shared/utils/dates";

export function usePeriodName({ kind, start, end }: Period): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (kind === "month") return formatDate(start, "monthYear");
  return t(`budget.period.names.${kind}`, {
    startYear: parseCalendarDate(start).format("YYYY"),
    endYear: parseCalendarDate(end).format("YY"),
  });
}
