import { useTranslation } from "react-i18next";

import type { Period } from "../../../domain/budget/periods";
import type { FieldFigures } from "../../../domain/budget/totals";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { ExpandableRows } from "./ExpandableRows";
import { ReportCard } from "./ReportCard";
import { UnitFigures } from "./UnitFigures";

export function FieldFiguresCard({ rows, period }: { rows: FieldFigures[]; period: Period }) {
  const { t } = useTranslation();
  const { formatAmount, formatArea } = useFormatters();
  if (rows.length === 0) return null;

  function renderRow({ field, costPerDecare, profitPerDecare }: FieldFigures) {
    return (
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
    );
  }

  return (
    <ReportCard title={t("budget.report.perDecare")} period={period}>
      <ExpandableRows rows={rows}>{(visibleRows) => visibleRows.map(renderRow)}</ExpandableRows>
    </ReportCard>
  );
}
