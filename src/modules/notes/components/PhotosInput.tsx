import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_PHOTO_COUNT } from "../../../domain/notes/noteRules";
import type { NoteEditor } from "../../../domain/notes/useNoteEditor";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { FormField } from "../../../shared/components/form/FormField";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";
import { spacing } from "../../../shared/styles/tokens";
import { StorageError } from "../../../shared/utils/StorageError";
import { PhotoRow } from "./PhotoRow";

const SOURCES = [
  { source: "camera", icon: "camera" },
  { source: "library", icon: "images" },
] as const;

export function PhotosInput({ editor }: { editor: NoteEditor }) {
  const { t } = useTranslation();
  const { form, noteId, photoMutation } = editor;
  const { value: photoIds, onChange } = useController({
    control: form.control,
    name: "photos",
  }).field;
  const isFull = photoIds.length >= MAX_PHOTO_COUNT;

  function getErrorText(): string | undefined {
    if (photoMutation.error instanceof StorageError) return t("common.errors.storage.write");
    if (photoMutation.error) return t("notes.photos.failed");
    if (isFull && photoMutation.data === "limitExceeded") return t("notes.photos.limitExceeded");
    return undefined;
  }

  return (
    <FormField
      label={t("notes.photos.label", { number: photoIds.length, total: MAX_PHOTO_COUNT })}
      hint={photoIds.length > 0 ? t("notes.photos.hint") : undefined}
      error={getErrorText()}
    >
      <PhotoRow
        noteId={noteId}
        photoIds={photoIds}
        onRemove={(photoId) => onChange(photoIds.filter((id) => id !== photoId))}
      />
      {!isFull && (
        <View style={styles.buttons}>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="secondary"
              isCompact
              icon={icon}
              label={t(`notes.photos.${source}`)}
              isLoading={photoMutation.isPending && photoMutation.variables === source}
              isDisabled={photoMutation.isPending}
              onPress={() => photoMutation.mutate(source)}
              style={styles.button}
            />
          ))}
        </View>
      )}
      {photoMutation.data === "denied" && (
        <Banner
          tone="warning"
          icon="mci:camera-off"
          message={t("notes.photos.denied")}
          action={{
            label: t("common.openSettings"),
            onPress: () => getDeviceAdapters().openSystemSettings(),
          }}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
