import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { getDeviceAdapters } from "../../device/deviceAdapters";
import { useFormatters } from "../../i18n/useFormatters";
import { spacing } from "../../styles/tokens";
import { getIstanbulDate, type CalendarDate } from "../../utils/dates";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { ClearButton } from "./ClearButton";
import { FormField, type FormFieldProps } from "./FormField";
import { useControlStyle } from "./useControlStyle";

interface DateFieldProps extends FormFieldProps {
  value: CalendarDate | null;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  onClear,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const controlStyle = useControlStyle({ isFocused: isOpen, hasError: Boolean(fieldProps.error) });
  const { DatePicker } = getDeviceAdapters();
  const text = value ? formatDate(value, "medium") : t("common.select");

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date: CalendarDate) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FormField {...fieldProps}>
      <View style={controlStyle}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          onPress={openPicker}
          style={styles.target}
        >
          <Icon name="calendar-outline" color="primary" />
          <AppText color={value ? "text" : "textSecondary"} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        {value && onClear ? (
          <ClearButton label={`${t("common.clear")}: ${fieldProps.label}`} onPress={onClear} />
        ) : null}
      </View>
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value ?? getIstanbulDate()}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
