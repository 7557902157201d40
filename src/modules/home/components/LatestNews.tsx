import { useTranslation } from "react-i18next";

import type { LatestNewsItem } from "../../../domain/home/useHome";
import { ListGroup } from "../../../shared/components/ListGroup";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { NewsListItem } from "../../news/components/NewsListItem";

export function LatestNews({ items }: { items: LatestNewsItem[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t("common.modules.news")}
        action={{ label: t("common.seeAll"), onPress: () => navigation.navigate("News") }}
      />
      <ListGroup>
        {items.map((item) => (
          <NewsListItem key={item.id} item={item} />
        ))}
      </ListGroup>
    </>
  );
}
