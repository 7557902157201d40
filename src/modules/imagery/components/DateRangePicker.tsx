import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import {
  getRecentRange,
  HISTORY_MONTH_COUNT,
  type DateRange,
} from "../../../domain/imagery/comparison";
import { DateField } from "../../../shared/components/form/DateField";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { spacing } from "../../../shared/styles/tokens";

export const DEFAULT_MONTH_COUNT = 3;

const MIN_DATE_WIDTH = 165;
const MONTH_COUNTS = { quarter: DEFAULT_MONTH_COUNT, halfYear: 6, year: HISTORY_MONTH_COUNT };
const PRESETS = ["quarter", "halfYear", "year", "custom"] as const;

type Preset = (typeof PRESETS)[number];

interface DateRangePickerProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangePicker({ range, onChange }: DateRangePickerProps) {
  const { t } = useTranslation();
  const [preset, setPreset] = useState<Preset>("quarter");
  const dateStyle = { flexGrow: 1, flexBasis: MIN_DATE_WIDTH * useWindowDimensions().fontScale };
  const history = getRecentRange(HISTORY_MONTH_COUNT);

  function selectPreset(selectedPreset: Preset) {
    setPreset(selectedPreset);
    if (selectedPreset !== "custom") onChange(getRecentRange(MONTH_COUNTS[selectedPreset]));
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t("imagery.compare.dateRange")}
        options={PRESETS.map((value) => ({ value, label: t(`imagery.compare.presets.${value}`) }))}
        value={preset}
        onChange={selectPreset}
      />
      {preset === "custom" && (
        <View style={styles.dates}>
          <View style={dateStyle}>
            <DateField
              label={t("imagery.compare.startDate")}
              value={range.startDate}
              minDate={history.startDate}
              maxDate={range.endDate}
              onChange={(startDate) => onChange({ ...range, startDate })}
            />
          </View>
          <View style={dateStyle}>
            <DateField
              label={t("imagery.compare.endDate")}
              value={range.endDate}
              minDate={range.startDate}
              maxDate={history.endDate}
              onChange={(endDate) => onChange({ ...range, endDate })}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
