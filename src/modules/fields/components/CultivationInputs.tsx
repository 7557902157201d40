import { Controller, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  CROPS,
  IRRIGATION_TYPES,
  type CultivationValues,
} from "../../../domain/fields/cultivation";
import { ChoiceTiles } from "../../../shared/components/form/ChoiceTiles";
import { DateField } from "../../../shared/components/form/DateField";
import { SelectField } from "../../../shared/components/form/SelectField";
import {
  getIstanbulDate,
  parseCalendarDate,
  serializeCalendarDate,
} from "../../../shared/utils/dates";

// An orchard's planting date can be generations back.
const MIN_SOWING_DATE = "1900-01-01";
const IRRIGATION_ICONS = {
  none: "mci:water-off-outline",
  drip: "mci:water-outline",
  sprinkler: "mci:sprinkler-variant",
  flood: "mci:waves",
} as const;

/** The crop, sowing date and irrigation of the surrounding `FormProvider`. */
export function CultivationInputs() {
  const { t } = useTranslation();
  const { control } = useFormContext<CultivationValues>();
  const maxSowingDate = serializeCalendarDate(parseCalendarDate(getIstanbulDate()).add(1, "year"));

  return (
    <>
      <Controller
        control={control}
        name="crop"
        render={({ field, fieldState }) => (
          <SelectField
            label={t("fields.details.crop")}
            error={fieldState.error?.message}
            options={CROPS.map((crop) => ({ value: crop, label: t(`crops.names.${crop}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="sowingDate"
        render={({ field }) => (
          <DateField
            label={t("fields.details.sowingDate")}
            hint={t("fields.details.sowingDateHint")}
            value={field.value}
            minDate={MIN_SOWING_DATE}
            maxDate={maxSowingDate}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <Controller
        control={control}
        name="irrigation"
        render={({ field, fieldState }) => (
          <ChoiceTiles
            label={t("fields.details.irrigation")}
            options={IRRIGATION_TYPES.map((value) => ({
              value,
              label: t(`fields.irrigationTypes.${value}`),
              icon: IRRIGATION_ICONS[value],
              tone: "info",
            }))}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
