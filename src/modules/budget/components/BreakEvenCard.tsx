import { useTranslation } from "react-i18next";

import type { BreakEven } from "../../../domain/budget/breakEven";
import { useBudgetLabels } from "../../../domain/budget/budgetLabels";
import type { Period } from "../../../domain/budget/periods";
import { AppText } from "../../../shared/components/AppText";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { ExpandableRows } from "./ExpandableRows";
import { ReportCard } from "./ReportCard";
import { UnitFigures } from "./UnitFigures";

export function BreakEvenCard({ rows, period }: { rows: BreakEven[]; period: Period }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { getProductName, getUnitName } = useBudgetLabels();
  if (rows.length === 0) return null;

  function renderRow({ productId, unit, breakEvenPrice, averageSalePrice }: BreakEven) {
    return (
      <UnitFigures
        key={productId}
        name={getProductName(productId)}
        detail={t("budget.report.perUnit", { unit: getUnitName(unit) })}
        figures={[
          { label: t("budget.report.breakEvenPrice"), value: formatAmount(breakEvenPrice) },
          { label: t("budget.report.averagePrice"), value: formatAmount(averageSalePrice) },
        ]}
      />
    );
  }

  return (
    <ReportCard title={t("budget.report.breakEven")} period={period}>
      <AppText variant="label" color="textSecondary">
        {t("budget.report.breakEvenExplanation")}
      </AppText>
      <ExpandableRows rows={rows}>{(visibleRows) => visibleRows.map(renderRow)}</ExpandableRows>
    </ReportCard>
  );
}
