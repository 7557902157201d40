import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../src/shared/components/Button";
import { ModalSheet } from "../../src/shared/components/ModalSheet";
import type { DatePickerProps } from "../../src/shared/device/deviceAdapters";

export function PreviewDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  return (
    <ModalSheet title={title} onClose={onDismiss}>
      <input
        type="date"
        className="date-input"
        aria-label={title}
        defaultValue={value}
        min={minDate}
        max={maxDate}
        onChange={({ target }) => setDate(target.validity.valid ? target.value : "")}
      />
      <Button label={t("common.done")} isDisabled={!date} onPress={() => onConfirm(date)} />
    </ModalSheet>
  );
}
