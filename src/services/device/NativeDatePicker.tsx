import DateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "../../shared/components/Button";
import { ModalSheet } from "../../shared/components/ModalSheet";
import type { DatePickerProps } from "../../shared/device/deviceAdapters";
import { useTheme } from "../../shared/styles/ThemeProvider";
import { serializeCalendarDate, type CalendarDate } from "../../shared/utils/dates";

// The system picker works in the phone's time zone, so dates cross it as local midnight.
function toLocalDate(date: CalendarDate): Date {
  return dayjs(date).toDate();
}

export function NativeDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => toLocalDate(value));
  const confirmDate = (date: Date) => onConfirm(serializeCalendarDate(dayjs(date)));
  const pickerProps = {
    value: selectedDate,
    minimumDate: minDate ? toLocalDate(minDate) : undefined,
    maximumDate: maxDate ? toLocalDate(maxDate) : undefined,
  };

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_, date) => confirmDate(date)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ModalSheet title={title} onClose={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(_, date) => setSelectedDate(date)}
      />
      <Button label={t("common.done")} onPress={() => confirmDate(selectedDate)} />
    </ModalSheet>
  );
}
