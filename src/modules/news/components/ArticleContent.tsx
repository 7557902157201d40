import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Article } from "../../../domain/news/useArticle";
import { AppText } from "../../../shared/components/AppText";
import { StatusBadge } from "../../../shared/components/StatusBadge";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { radii, spacing, typography } from "../../../shared/styles/tokens";
import { getIstanbulDate } from "../../../shared/utils/dates";
import { NEWS_KIND_STYLES } from "../newsKindStyles";
import { NewsImage } from "./NewsImage";

const PARAGRAPH_SEPARATOR = /\n\s*\n/;

export function ArticleContent({ article }: { article: Article }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { kind, title, body, imageUrl, publishedAt } = article;

  return (
    <>
      {imageUrl !== null && <NewsImage item={article} variant="cover" style={styles.cover} />}
      <View style={styles.texts}>
        <View style={styles.metadata}>
          <StatusBadge label={t(`news.kinds.${kind}`)} {...NEWS_KIND_STYLES[kind]} />
          <AppText variant="label" color="textSecondary">
            {formatDate(getIstanbulDate(publishedAt))} · {formatTime(publishedAt)}
          </AppText>
        </View>
        <AppText role="heading" variant="title2" selectable>
          {title}
        </AppText>
        {body.split(PARAGRAPH_SEPARATOR).map((paragraph, index) => (
          <AppText key={index} selectable style={styles.paragraph}>
            {paragraph.trim()}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: radii.card },
  texts: { gap: spacing.lg, padding: spacing.xs },
  metadata: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  paragraph: { lineHeight: typography.body.lineHeight + spacing.xs },
});
