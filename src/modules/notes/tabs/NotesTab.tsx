import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import { NOTE_TAGS, type NoteTag } from "../../../domain/notes/noteRules";
import { useFieldNotes, useHasNewNoteDraft } from "../../../domain/notes/useNotes";
import { Button, type ButtonProps } from "../../../shared/components/Button";
import { MapFilterChips } from "../../../shared/components/map/MapFilterChips";
import { ScrollContent } from "../../../shared/components/ScrollContent";
import { StateView } from "../../../shared/components/StateView";
import { useIsShortWindow } from "../../../shared/hooks/useIsShortWindow";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";
import { NoteCard } from "../components/NoteCard";
import { NotesMap } from "../components/NotesMap";
import { TAG_STYLES } from "../tagStyles";

// Each pin is a bitmap on phones, so the map shows only the newest notes.
const MAX_PIN_COUNT = 40;

export function NotesTab({ field }: { field: Field }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const navigation = useAppNavigation();
  const isShortWindow = useIsShortWindow();
  const notes = useFieldNotes(field.id);
  const hasDraft = useHasNewNoteDraft(field.id);
  const [selectedTag, setSelectedTag] = useState<NoteTag>();
  const usedTags = NOTE_TAGS.filter((tag) => notes.some((note) => note.tag === tag));
  const activeTag = usedTags.find((tag) => tag === selectedTag);
  const visibleNotes = activeTag ? notes.filter((note) => note.tag === activeTag) : notes;

  function openEditor(noteId?: string) {
    // The filter could hide the note that is about to be added.
    if (!noteId) setSelectedTag(undefined);
    navigation.navigate("NoteEditor", { fieldId: field.id, noteId });
  }

  const addAction: ButtonProps = {
    icon: hasDraft ? "mci:pencil-outline" : "add",
    label: t(hasDraft ? "notes.continueDraft" : "notes.add"),
    onPress: openEditor,
  };

  if (notes.length === 0) {
    return (
      <ScrollContent>
        <StateView
          icon="mci:notebook-edit"
          title={t("notes.emptyTitle")}
          message={t("notes.emptyMessage")}
          action={addAction}
        />
      </ScrollContent>
    );
  }
  const map = (
    <NotesMap
      field={field}
      accessibilityLabel={t("notes.mapLabel")}
      pins={visibleNotes.slice(0, MAX_PIN_COUNT).map(({ id, tag, lat, lng, createdAt }) => ({
        id,
        tag,
        coordinate: { lat, lng },
        accessibilityLabel: `${t(`notes.tags.${tag}`)}, ${formatTimestamp(createdAt)}`,
        onPress: () => openEditor(id),
      }))}
      style={styles.map}
    />
  );
  return (
    <>
      <FlashList
        data={visibleNotes}
        keyExtractor={(note) => note.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <NoteCard note={item} onPress={() => openEditor(item.id)} />}
        ListHeaderComponent={
          <>
            {!isShortWindow && map}
            <MapFilterChips
              allLabel={t("notes.allNotes", { total: notes.length })}
              options={usedTags.map((value) => ({
                value,
                label: t(`notes.tags.${value}`),
                icon: TAG_STYLES[value].icon,
              }))}
              value={activeTag}
              onChange={setSelectedTag}
            />
          </>
        }
        // Above the list, the map would leave a short window no room for a note.
        ListFooterComponent={isShortWindow ? map : null}
      />
      <View style={styles.footer}>
        <Button {...addAction} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1.85 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
