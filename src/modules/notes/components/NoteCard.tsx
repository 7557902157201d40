import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Note } from "../../../domain/notes/useNotes";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Icon } from "../../../shared/components/Icon";
import { IconTile } from "../../../shared/components/IconTile";
import { SyncMark } from "../../../shared/components/SyncMark";
import { Touchable } from "../../../shared/components/Touchable";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { TAG_STYLES } from "../tagStyles";
import { PhotoRow } from "./PhotoRow";

export function NoteCard({ note, onPress }: { note: Note; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <View style={styles.header}>
          <IconTile {...TAG_STYLES[note.tag]} />
          <View style={styles.titles}>
            <AppText weight="semibold">{t(`notes.tags.${note.tag}`)}</AppText>
            <View style={styles.details}>
              <AppText variant="label" color="textSecondary">
                {formatTimestamp(note.createdAt)}
              </AppText>
              <SyncMark status={note.syncStatus} />
            </View>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
        {note.text ? <AppText numberOfLines={4}>{note.text}</AppText> : null}
      </Touchable>
      <PhotoRow noteId={note.id} photoIds={note.photos} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  summary: { minHeight: sizes.touchTarget, gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
