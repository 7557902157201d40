import { StyleSheet, View } from "react-native";

import { usePrefetchArticle, type NewsSummary } from "../../../domain/news/useArticle";
import { AppText } from "../../../shared/components/AppText";
import { Touchable } from "../../../shared/components/Touchable";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { useNewsCaption } from "../useNewsCaption";
import { NewsImage } from "./NewsImage";

/** A row of a `ListGroup` that opens its article. */
export function NewsListItem({ item }: { item: NewsSummary }) {
  const navigation = useAppNavigation();
  const caption = useNewsCaption(item);
  usePrefetchArticle(item);

  return (
    <Touchable
      onPress={() => navigation.navigate("Article", { newsId: item.id })}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText weight="semibold">{item.title}</AppText>
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <NewsImage item={item} variant="thumbnail" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listItem,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
