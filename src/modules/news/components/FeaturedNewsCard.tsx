import { StyleSheet, View } from "react-native";

import type { NewsSummary } from "../../../domain/news/useArticle";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Touchable } from "../../../shared/components/Touchable";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";
import { useNewsCaption } from "../useNewsCaption";
import { NewsImage } from "./NewsImage";

export function FeaturedNewsCard({ item }: { item: NewsSummary }) {
  const navigation = useAppNavigation();
  const caption = useNewsCaption(item);
  return (
    <Touchable onPress={() => navigation.navigate("Article", { newsId: item.id })}>
      <Card style={styles.card}>
        {item.imageUrl !== null && <NewsImage item={item} variant="cover" />}
        <View style={styles.texts}>
          <AppText variant="title3">{item.title}</AppText>
          <AppText variant="label" color="textSecondary">
            {caption}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  texts: { gap: spacing.xs, padding: spacing.lg },
});
