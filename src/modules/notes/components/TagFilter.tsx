import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { NOTE_TAGS, type NoteTag } from "../../../domain/notes/noteRules";
import type { Note } from "../../../domain/notes/useNotes";
import { Chip } from "../../../shared/components/Chip";
import { spacing } from "../../../shared/styles/tokens";
import { TAG_STYLES } from "../tagStyles";

interface TagFilterProps {
  notes: Note[];
  /** Null shows every note. */
  value: NoteTag | null;
  onChange: (tag: NoteTag | null) => void;
}

export function TagFilter({ notes, value, onChange }: TagFilterProps) {
  const { t } = useTranslation();
  const usedTags = NOTE_TAGS.filter((tag) => notes.some((note) => note.tag === tag));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t("notes.allNotes", { total: notes.length })}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {usedTags.map((tag) => (
        <Chip
          key={tag}
          icon={TAG_STYLES[tag].icon}
          label={t(`notes.tags.${tag}`)}
          isSelected={value === tag}
          onPress={() => onChange(value === tag ? null : tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
