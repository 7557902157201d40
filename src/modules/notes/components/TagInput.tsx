import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NOTE_TAGS } from "../../../domain/notes/noteRules";
import type { NoteEditor } from "../../../domain/notes/useNoteEditor";
import { Chip } from "../../../shared/components/Chip";
import { FormField } from "../../../shared/components/form/FormField";
import { spacing } from "../../../shared/styles/tokens";
import { TAG_STYLES } from "../tagStyles";

export function TagInput({ editor }: { editor: NoteEditor }) {
  const { t } = useTranslation();
  const { field } = useController({ control: editor.form.control, name: "tag" });
  return (
    <FormField label={t("notes.tag")}>
      <View style={styles.chips}>
        {NOTE_TAGS.map((tag) => (
          <Chip
            key={tag}
            icon={TAG_STYLES[tag].icon}
            label={t(`notes.tags.${tag}`)}
            isSelected={field.value === tag}
            onPress={() => field.onChange(tag)}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
