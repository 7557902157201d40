import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import { MAX_COMPARED_FIELD_COUNT } from "../../../domain/imagery/comparison";
import { Chip } from "../../../shared/components/Chip";
import { SectionHeader } from "../../../shared/components/SectionHeader";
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
    <>
      <SectionHeader
        title={t("imagery.compare.fields", { selectedCount: selectedIds.length, maxCount })}
      />
      <View style={styles.chips}>
        {fields.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon="add"
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleField(id)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
