import { clsx } from "clsx";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import type { AdvisoryHour } from "../../../domain/weather/advisory";
import { getSprayingResult } from "../../../domain/weather/sprayingPeriods";
import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import { Touchable } from "../../../shared/components/Touchable";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, spacing } from "../../../shared/styles/tokens";
import { getIstanbulDate, type CalendarDate } from "../../../shared/utils/dates";
import { playHaptic } from "../../../shared/utils/haptics";
import { useDayFormatters, useWeatherFormatters } from "../useWeatherFormatters";

const STATUS_ICONS = {
  suitable: { name: "mci:check-bold", color: "onPrimary" },
  unsuitable: { name: "mci:close-thick", color: "danger" },
  no_data: { name: "mci:help", color: "textSecondary" },
} as const;

interface SprayingHourCellProps {
  hour: AdvisoryHour;
  today: CalendarDate;
  onSelect: (hour: AdvisoryHour) => void;
}

// Memoized, because its card renders again for each hour that scrolls past.
export const SprayingHourCell = memo(function SprayingHourCell({
  hour,
  today,
  onSelect,
}: SprayingHourCellProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatDay } = useDayFormatters(today);
  const { formatTemperature, formatWind, formatHumidity } = useWeatherFormatters();
  const { status } = hour.spraying;
  const result = getSprayingResult(hour);
  const color = status === "suitable" ? "onPrimary" : "textSecondary";

  function selectHour() {
    playHaptic("selection");
    onSelect(hour);
  }

  function formatDecidingValue(): string {
    switch (result) {
      case "rain":
        return t("weather.spraying.soon");
      case "high_temperature":
      case "low_temperature":
        return formatTemperature(hour.tempC, 1);
      case "low_humidity":
        return formatHumidity(hour.humidity);
      case "no_data":
        return "";
      default:
        // Two digits and a decimal do not fit the cell.
        return formatWind(hour.windMs, Number(hour.windMs) < 10 ? 1 : 0);
    }
  }

  return (
    <Touchable
      aria-label={clsx(
        `${formatDay(getIstanbulDate(hour.at))} ${formatTime(hour.at)}:`,
        status === "unsuitable" && t("weather.spraying.unsuitable"),
        t(`weather.spraying.explanations.${result}`),
      )}
      onPress={selectHour}
      style={[styles.cell, status === "suitable" && styles.suitable]}
    >
      <AppText variant="label" weight="semibold" color={color} isTabular>
        {formatTime(hour.at)}
      </AppText>
      <Icon {...STATUS_ICONS[status]} />
      <AppText variant="caption" weight="semibold" color={color}>
        {t(`weather.spraying.labels.${result}`)}
      </AppText>
      <AppText variant="caption" color={color}>
        {formatDecidingValue()}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  suitable: { backgroundColor: colors.primary },
}));
