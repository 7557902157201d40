import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import { MAX_COMPARED_FIELD_COUNT } from "../../../domain/imagery/comparison";
import { Chip } from "../../../shared/components/Chip";
import { FormField } from "../../../shared/components/form/FormField";
import { spacing } from "../../../shared/styles/tokens";
import { showToast } from "../../../shared/utils/toast";

interface FieldPickerProps {
  fields: Field[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function FieldPicker({ fields, selectedIds, onChange }: FieldPickerProps) {
  const { t } = useTranslation();
  const maxCount = MAX_COMPARED_FIELD_COUNT;

  function toggleField(fieldId: string) {
    if (selectedIds.includes(fieldId)) onChange(selectedIds.filter((id) => id !== fieldId));
    else if (selectedIds.length < maxCount) onChange([...selectedIds, fieldId]);
    else showToast("error", t("imagery.compare.limitReached", { maxCount }));
  }

  return (
    <FormField label={t("imagery.compare.fields", { selectedCount: selectedIds.length, maxCount })}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {fields.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon="add"
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleField(id)}
          />
        ))}
      </ScrollView>
    </FormField>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
