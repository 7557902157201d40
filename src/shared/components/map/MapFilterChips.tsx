import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import { Chip } from "../Chip";
import type { IconName } from "../Icon";

interface MapFilterChipsProps<Value extends string> {
  /** The label of the first chip, which clears the filter. */
  allLabel: string;
  options: { value: Value; label: string; icon: IconName }[];
  /** Undefined shows every pin. */
  value: Value | undefined;
  isFloating?: boolean;
  onChange: (value: Value | undefined) => void;
}

/** A row of chips that limits a map's pins, and their list, to one kind. */
export function MapFilterChips<Value extends string>({
  allLabel,
  options,
  value,
  isFloating,
  onChange,
}: MapFilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={allLabel}
        isSelected={value === undefined}
        isFloating={isFloating}
        onPress={() => onChange(undefined)}
      />
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isFloating={isFloating}
          onPress={() => onChange(option.value === value ? undefined : option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
