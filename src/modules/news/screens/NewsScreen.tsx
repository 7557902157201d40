import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NEWS_FILTERS, type NewsFilter } from "../../../domain/news/useNewsFeed";
import { AppBar } from "../../../shared/components/AppBar";
import { Crossfade } from "../../../shared/components/Crossfade";
import { Screen } from "../../../shared/components/Screen";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { spacing } from "../../../shared/styles/tokens";
import { NewsFeed } from "../components/NewsFeed";

export function NewsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<NewsFilter>("all");

  return (
    <Screen header={<AppBar title={t("common.modules.news")} />} isScrollable={false}>
      <View style={styles.filter}>
        <SegmentedControl
          accessibilityLabel={t("news.filterLabel")}
          options={NEWS_FILTERS.map((value) => ({ value, label: t(`news.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <Crossfade contentKey={filter} style={styles.feed}>
        <NewsFeed filter={filter} />
      </Crossfade>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  feed: { flex: 1 },
});
