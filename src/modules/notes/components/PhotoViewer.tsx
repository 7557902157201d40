import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePhotoUri } from "../../../domain/notes/useNotes";
import { AppBar } from "../../../shared/components/AppBar";
import { AppText } from "../../../shared/components/AppText";
import { FocusedStatusBar } from "../../../shared/components/FocusedStatusBar";
import { Icon } from "../../../shared/components/Icon";
import { IconButton } from "../../../shared/components/IconButton";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { spacing } from "../../../shared/styles/tokens";
import { FullScreenModal } from "./FullScreenModal";
import { ZoomablePhoto } from "./ZoomablePhoto";

interface PhotoViewerProps {
  noteId: string;
  photoIds: string[];
  photoId: string;
  onSelect: (photoId: string) => void;
  onRemove?: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({
  noteId,
  photoIds,
  photoId,
  onSelect,
  onRemove,
  onClose,
}: PhotoViewerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { data: uri, isPending } = usePhotoUri(noteId, photoId);
  const index = photoIds.indexOf(photoId);
  const title = t("notes.photos.position", { number: index + 1, total: photoIds.length });

  function selectAdjacentPhoto(step: number) {
    onSelect(photoIds[index + step] ?? photoId);
  }

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <FocusedStatusBar isOnDarkBackground />
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <AppBar
          variant="hero"
          navigationIcon="close"
          title={title}
          onNavigate={onClose}
          action={
            onRemove && {
              icon: "trash-outline",
              label: t("notes.photos.remove"),
              onPress: () => onRemove(photoId),
            }
          }
        />
        {uri ? (
          <ZoomablePhoto key={photoId} uri={uri} label={title} onSwipe={selectAdjacentPhoto} />
        ) : (
          <View style={styles.placeholder}>
            <Icon name={isPending ? "image" : "cloud-offline"} size={48} color="onHeroSecondary" />
            <AppText color="onHeroSecondary" align="center">
              {t(isPending ? "common.loading" : "notes.photos.unavailable")}
            </AppText>
          </View>
        )}
        {photoIds.length > 1 && (
          <View style={styles.controls}>
            <IconButton
              variant="hero"
              icon="chevron-back"
              label={t("notes.photos.previous")}
              isDisabled={index === 0}
              onPress={() => selectAdjacentPhoto(-1)}
            />
            <IconButton
              variant="hero"
              icon="chevron-forward"
              label={t("notes.photos.next")}
              isDisabled={index === photoIds.length - 1}
              onPress={() => selectAdjacentPhoto(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.mapLabel },
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xxxl,
  },
  controls: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.xxl,
    padding: spacing.lg,
  },
}));
