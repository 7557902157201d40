import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet } from "react-native";

import { usePhotoUri } from "../../../domain/notes/useNotes";
import { Icon } from "../../../shared/components/Icon";
import { Touchable } from "../../../shared/components/Touchable";
import { createThemedStyles, useTheme } from "../../../shared/styles/ThemeProvider";
import { radii } from "../../../shared/styles/tokens";

interface PhotoThumbnailProps {
  noteId: string;
  photoId: string;
  label: string;
  onPress: () => void;
}

export function PhotoThumbnail({ noteId, photoId, label, onPress }: PhotoThumbnailProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, isPending } = usePhotoUri(noteId, photoId);
  return (
    <Touchable aria-label={label} aria-busy={isPending} onPress={onPress} style={styles.thumbnail}>
      {isPending && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {!isPending && !uri && <Icon name="cloud-offline-outline" color="textSecondary" />}
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
