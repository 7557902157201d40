import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { sizes, spacing } from "../../styles/tokens";
import { playHaptic } from "../../utils/haptics";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { ModalSheet } from "../ModalSheet";
import { Touchable } from "../Touchable";
import { FormField, type FormFieldProps } from "./FormField";
import { useControlStyle } from "./useControlStyle";

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectFieldProps<Value> extends FormFieldProps {
  /** A form focuses its first invalid input, which opens the options. */
  ref?: Ref<{ focus: () => void }>;
  options: SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function OptionContent({ option }: { option: SelectOption<unknown> }) {
  return (
    <>
      {option.leading}
      <View style={styles.texts}>
        <AppText>{option.label}</AppText>
        {option.description ? (
          <AppText variant="label" color="textSecondary">
            {option.description}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

export function SelectField<Value extends string | null>({
  ref,
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const controlStyle = useControlStyle({ isFocused: isOpen, hasError: Boolean(fieldProps.error) });
  const selectedOption = options.find((option) => option.value === value);

  function openOptions() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  useImperativeHandle(ref, () => ({ focus: openOptions }), []);

  function selectOption(option: SelectOption<Value>) {
    playHaptic("selection");
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <FormField {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${selectedOption?.label ?? t("common.select")}`}
        onPress={openOptions}
        style={controlStyle}
      >
        {selectedOption ? (
          <OptionContent option={selectedOption} />
        ) : (
          <AppText color="textSecondary" style={styles.texts}>
            {t("common.select")}
          </AppText>
        )}
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
      {isOpen && (
        <ModalSheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={fieldProps.label}>
            {options.map((option) => (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={option === selectedOption}
                onPress={() => selectOption(option)}
                style={styles.option}
              >
                <OptionContent option={option} />
                {option === selectedOption ? (
                  <Icon name="checkmark-circle" size={24} color="primary" />
                ) : (
                  <Icon name="ellipse-outline" size={24} color="borderStrong" />
                )}
              </Touchable>
            ))}
          </View>
        </ModalSheet>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingVertical: spacing.xs },
  option: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingRight: spacing.md,
  },
});
