import { useTranslation } from "react-i18next";

import { AppText, type AppTextProps } from "../../../shared/components/AppText";
import { useFormatters } from "../../../shared/i18n/useFormatters";

interface FieldTotalsProps extends AppTextProps {
  fields: { areaHa: number | null }[];
}

/** The number of `fields` and their total area, as one line of text. */
export function FieldTotals({ fields, ...textProps }: FieldTotalsProps) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const totalAreaHa = fields.reduce((total, { areaHa }) => total + (areaHa ?? 0), 0);
  return (
    <AppText {...textProps}>
      {t("fields.totals", { count: fields.length, area: formatArea(totalAreaHa) })}
    </AppText>
  );
}
