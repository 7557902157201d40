import { useTranslation } from "react-i18next";

import { useFields } from "../../../domain/fields/useFields";
import { SelectField } from "../../../shared/components/form/SelectField";
import { IconTile } from "../../../shared/components/IconTile";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { FieldThumbnail } from "../../fields/components/FieldThumbnail";

const THUMBNAIL_SIZE = 40;

interface RelatedFieldSelectProps {
  value: string | null;
  onChange: (fieldId: string | null) => void;
}

/** Renders nothing for a farmer without fields. */
export function RelatedFieldSelect({ value, onChange }: RelatedFieldSelectProps) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const fields = useFields();
  if (fields.length === 0) return null;

  return (
    <SelectField<string | null>
      label={t("loans.application.field")}
      value={value}
      onChange={onChange}
      options={[
        {
          value: null,
          label: t("loans.application.noField"),
          leading: <IconTile icon="leaf-outline" tone="neutral" size={THUMBNAIL_SIZE} />,
        },
        ...fields.map((field) => ({
          value: field.id,
          label: field.name,
          description: formatArea(field.areaHa),
          leading: <FieldThumbnail field={field} size={THUMBNAIL_SIZE} />,
        })),
      ]}
    />
  );
}
