import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_PHOTO_COUNT } from "../../../domain/notes/noteRules";
import { spacing } from "../../../shared/styles/tokens";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { PhotoViewer } from "./PhotoViewer";

interface PhotoRowProps {
  noteId: string;
  photoIds: string[];
  /** Adds a remove button to the viewer. */
  onRemove?: (photoId: string) => void;
}

/** The thumbnails of a note. Each opens the viewer. */
export function PhotoRow({ noteId, photoIds, onRemove }: PhotoRowProps) {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  if (photoIds.length === 0) return null;

  return (
    <View style={styles.row}>
      {photoIds.map((photoId, index) => (
        <View key={photoId} style={styles.cell}>
          <PhotoThumbnail
            noteId={noteId}
            photoId={photoId}
            label={t("notes.photos.position", { number: index + 1, total: photoIds.length })}
            onPress={() => setOpenPhotoId(photoId)}
          />
        </View>
      ))}
      {openPhotoId && photoIds.includes(openPhotoId) ? (
        <PhotoViewer
          noteId={noteId}
          photoIds={photoIds}
          photoId={openPhotoId}
          onSelect={setOpenPhotoId}
          onRemove={onRemove}
          onClose={() => setOpenPhotoId(undefined)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", marginHorizontal: -spacing.xs },
  cell: { width: `${100 / MAX_PHOTO_COUNT}%`, paddingHorizontal: spacing.xs },
});
