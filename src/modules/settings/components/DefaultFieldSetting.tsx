import { useTranslation } from "react-i18next";

import { useDefaultField, useFields } from "../../../domain/fields/useFields";
import { useUpdateProfile } from "../../../domain/settings/profileUpdates";
import { SelectField } from "../../../shared/components/form/SelectField";
import { IconTile } from "../../../shared/components/IconTile";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { getErrorMessage } from "../../../shared/utils/getErrorMessage";

export function DefaultFieldSetting() {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const fields = useFields();
  const defaultField = useDefaultField();
  const update = useUpdateProfile();
  if (!defaultField) return null;

  return (
    <SelectField
      label={t("settings.defaultField")}
      hint={t("settings.defaultFieldHint")}
      error={update.error ? getErrorMessage(update.error, t) : undefined}
      options={fields.map((field) => ({
        value: field.id,
        label: field.name,
        description: `${t(`crops.names.${field.crop}`)} · ${formatArea(field.areaHa)}`,
        leading: <IconTile icon="leaf" />,
      }))}
      value={update.isPending ? update.variables.defaultFieldId : defaultField.id}
      onChange={(defaultFieldId) => update.mutate({ defaultFieldId })}
    />
  );
}
