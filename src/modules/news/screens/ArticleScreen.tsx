import { useTranslation } from "react-i18next";

import { useArticle, type Article } from "../../../domain/news/useArticle";
import { AppBar } from "../../../shared/components/AppBar";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { Skeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { radii } from "../../../shared/styles/tokens";
import { getIstanbulDate } from "../../../shared/utils/dates";
import { showToast } from "../../../shared/utils/toast";
import { ArticleContent } from "../components/ArticleContent";

const SKELETON_LINE_WIDTHS = ["100%", "95%", "100%", "90%", "60%"] as const;

export function ArticleScreen({ navigation, route }: ScreenProps<"Article">) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useArticle(route.params.newsId);
  const article = query.data;

  // An article has no web address, so the whole text is shared.
  function shareArticle({ title, body, publishedAt }: Article) {
    const credit = `${t("common.appName")}, ${formatDate(getIstanbulDate(publishedAt))}`;
    getDeviceAdapters()
      .sharing.shareText([title, body, credit].join("\n\n"))
      .catch(() => showToast("error", t("news.shareFailed")));
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <AppBar
          title={t(`news.filters.${article?.kind ?? "news"}`)}
          action={
            article
              ? {
                  icon: "share-social-outline",
                  label: t("news.share"),
                  onPress: () => shareArticle(article),
                }
              : undefined
          }
        />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={200} radius={radii.card} />
            <Skeleton width="80%" height={28} />
            {SKELETON_LINE_WIDTHS.map((width, index) => (
              <Skeleton key={index} width={width} />
            ))}
          </>
        }
        empty={
          <StateView
            icon="newspaper"
            tone="info"
            title={t("news.withdrawnTitle")}
            action={{ label: t("news.withdrawnAction"), onPress: () => navigation.popTo("News") }}
          />
        }
      >
        {(loadedArticle) => <ArticleContent article={loadedArticle} />}
      </QueryView>
    </Screen>
  );
}
