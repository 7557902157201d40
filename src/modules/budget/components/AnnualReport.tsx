import { useTranslation } from "react-i18next";

import { useBudgetLabels } from "../../../domain/budget/budgetLabels";
import { getMonthStart } from "../../../domain/budget/periods";
import type { BudgetReport } from "../../../domain/budget/useBudgetReport";
import { AppText } from "../../../shared/components/AppText";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { MonthlyProfitChart } from "./MonthlyProfitChart";
import { ReportCard } from "./ReportCard";
import { UnitFigures } from "./UnitFigures";

/** The cards that cover twelve months: profit over time, per decare and break-even prices. */
export function AnnualReport({ report }: { report: BudgetReport }) {
  const { t } = useTranslation();
  const { formatAmount, formatArea } = useFormatters();
  const { getProductName, getUnitName } = useBudgetLabels();
  const { period, entries, annualPeriod, monthTotals, fieldFigures, breakEvens } = report;
  const latestMonth = getMonthStart(entries[0]?.date ?? period.start);

  return (
    <>
      <ReportCard title={t("budget.report.monthlyProfit")} period={annualPeriod}>
        <MonthlyProfitChart
          key={`${period.kind}/${latestMonth}`}
          monthTotals={monthTotals}
          initialMonth={latestMonth}
        />
      </ReportCard>
      {fieldFigures.length > 0 && (
        <ReportCard title={t("budget.report.perDecare")} period={annualPeriod}>
          {fieldFigures.map(({ field, costPerDecare, profitPerDecare }) => (
            <UnitFigures
              key={field.id}
              name={field.name}
              detail={formatArea(field.areaHa)}
              figures={[
                { label: t("budget.report.costPerDecare"), value: formatAmount(costPerDecare) },
                {
                  label: t("budget.report.profitPerDecare"),
                  value: formatAmount(profitPerDecare, { isSigned: true }),
                  color: profitPerDecare < 0 ? "danger" : "primary",
                },
              ]}
            />
          ))}
        </ReportCard>
      )}
      {breakEvens.length > 0 && (
        <ReportCard title={t("budget.report.breakEven")} period={annualPeriod}>
          <AppText variant="label" color="textSecondary">
            {t("budget.report.breakEvenExplanation")}
          </AppText>
          {breakEvens.map(({ productId, unit, breakEvenPrice, averageSalePrice }) => (
            <UnitFigures
              key={productId}
              name={getProductName(productId)}
              detail={t("budget.report.perUnit", { unit: getUnitName(unit) })}
              figures={[
                { label: t("budget.report.breakEvenPrice"), value: formatAmount(breakEvenPrice) },
                { label: t("budget.report.averagePrice"), value: formatAmount(averageSalePrice) },
              ]}
            />
          ))}
        </ReportCard>
      )}
    </>
  );
}
