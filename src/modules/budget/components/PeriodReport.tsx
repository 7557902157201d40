import { memo } from "react";
import { useTranslation } from "react-i18next";

import { getMonthStart } from "../../../domain/budget/periods";
import type { BudgetReport } from "../../../domain/budget/useBudgetReport";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { BreakEvenCard } from "./BreakEvenCard";
import { CategoryBreakdown } from "./CategoryBreakdown";
import { ExpandableRows } from "./ExpandableRows";
import { FieldFiguresCard } from "./FieldFiguresCard";
import { MonthlyProfitChart } from "./MonthlyProfitChart";
import { ProductProfitChart } from "./ProductProfitChart";
import { RecentEntries } from "./RecentEntries";
import { ReportCard } from "./ReportCard";

export const PeriodReport = memo(function PeriodReport({ report }: { report: BudgetReport }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { period, annualPeriod, entries, totals, productTotals, categoryTotals } = report;
  const latestDate = entries.reduce(
    (latest, { date }) => (date > latest ? date : latest),
    period.start,
  );
  const latestMonth = getMonthStart(latestDate);

  return (
    <>
      <ReportCard title={t("budget.report.productProfit")} period={period}>
        <ExpandableRows rows={productTotals}>
          {(rows) => <ProductProfitChart productTotals={rows} />}
        </ExpandableRows>
      </ReportCard>
      <SectionHeader
        title={t("budget.report.recentEntries")}
        action={{ label: t("common.seeAll"), onPress: () => navigation.navigate("BudgetEntries") }}
      />
      <RecentEntries entries={entries} />
      {categoryTotals.length > 0 && (
        <ReportCard title={t("budget.report.expenseCategories")} period={period}>
          <ExpandableRows rows={categoryTotals}>
            {(rows) => <CategoryBreakdown categoryTotals={rows} totalExpense={totals.expense} />}
          </ExpandableRows>
        </ReportCard>
      )}
      <ReportCard title={t("budget.report.monthlyProfit")} period={annualPeriod}>
        <MonthlyProfitChart
          key={`${period.kind}/${latestMonth}`}
          monthTotals={report.monthTotals}
          initialMonth={latestMonth}
        />
      </ReportCard>
      <FieldFiguresCard rows={report.fieldFigures} period={annualPeriod} />
      <BreakEvenCard rows={report.breakEvens} period={annualPeriod} />
    </>
  );
});
