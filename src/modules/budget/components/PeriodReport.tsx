import { memo } from "react";
import { useTranslation } from "react-i18next";

import type { BudgetReport } from "../../../domain/budget/useBudgetReport";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { AnnualReport } from "./AnnualReport";
import { CategoryBreakdown } from "./CategoryBreakdown";
import { ProductProfitChart } from "./ProductProfitChart";
import { RecentEntries } from "./RecentEntries";
import { ReportCard } from "./ReportCard";

export const PeriodReport = memo(function PeriodReport({ report }: { report: BudgetReport }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { period, entries, totals, productTotals, categoryTotals } = report;

  return (
    <>
      <ReportCard title={t("budget.report.productProfit")} period={period}>
        <ProductProfitChart productTotals={productTotals} />
      </ReportCard>
      <SectionHeader
        title={t("budget.report.recentEntries")}
        action={{ label: t("common.seeAll"), onPress: () => navigation.navigate("BudgetEntries") }}
      />
      <RecentEntries entries={entries} />
      {categoryTotals.length > 0 && (
        <ReportCard title={t("budget.report.expenseCategories")} period={period}>
          <CategoryBreakdown categoryTotals={categoryTotals} totalExpense={totals.expense} />
        </ReportCard>
      )}
      <AnnualReport report={report} />
    </>
  );
});
