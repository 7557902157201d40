import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { searchFaq } from "../../../domain/usefulInfo/searchFaq";
import type { FaqItem } from "../../../domain/usefulInfo/useUsefulInfo";
import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import { ListGroup } from "../../../shared/components/ListGroup";
import { Touchable } from "../../../shared/components/Touchable";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { NoContentView } from "./NoContentView";

function FaqRow({ item }: { item: FaqItem }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText weight="semibold" color={isExpanded ? "primary" : "text"} style={styles.question}>
          {item.question}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <AppText color="textSecondary" style={styles.answer}>
          {item.answer}
        </AppText>
      )}
    </>
  );
}

export function FaqAccordion({ items, searchText }: { items: FaqItem[]; searchText: string }) {
  const { t } = useTranslation();
  const matches = searchFaq(items, searchText);
  if (matches.length === 0) {
    return <NoContentView icon="search" title={t("usefulInfo.noResults")} />;
  }
  return (
    <ListGroup>
      {matches.map((item) => (
        <FaqRow key={item.id} item={item} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.listItem,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.lg },
});
