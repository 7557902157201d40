import { Image } from "expo-image";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { resolveImageUrl, type NewsSummary } from "../../../domain/news/useArticle";
import { Icon } from "../../../shared/components/Icon";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useTheme } from "../../../shared/styles/ThemeProvider";
import { radii, sizes } from "../../../shared/styles/tokens";
import { NEWS_KIND_STYLES } from "../newsKindStyles";

interface NewsImageProps {
  item: NewsSummary;
  variant: "thumbnail" | "cover";
  style?: StyleProp<ViewStyle>;
}

/** An item's picture over the icon of its kind, which shows when no picture loads. */
export function NewsImage({ item, variant, style }: NewsImageProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { icon, tone } = NEWS_KIND_STYLES[item.kind];
  const isCover = variant === "cover";
  // A cover lies over its thumbnail, which the list has usually cached already.
  const paths = isCover ? [item.thumbnailUrl, item.imageUrl] : [item.thumbnailUrl];

  return (
    <View
      aria-hidden
      style={[styles.frame, styles[variant], { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} color={tone} size={isCover ? 56 : 24} />
      {paths
        .filter((path) => path !== null)
        .map((path) => (
          <Image
            // A failed download is repeated only by a new mount.
            key={`${path}/${isOnline}`}
            source={{ uri: resolveImageUrl(path) }}
            accessibilityLabel=""
            cachePolicy="memory-disk"
            style={StyleSheet.absoluteFill}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile },
  cover: { width: "100%", aspectRatio: 16 / 9 },
});
