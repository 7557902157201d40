import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { TodayItem } from "../../../domain/home/useHome";
import { Button } from "../../../shared/components/Button";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { useCurrentTime } from "../../../shared/hooks/useCurrentTime";
import { getIstanbulDate } from "../../../shared/utils/dates";
import { TodayRow } from "./TodayRow";

const COLLAPSED_ITEM_COUNT = 2;

interface TodayCardProps {
  items: TodayItem[];
  /** Whether `items` come from a current forecast. Otherwise their absence means nothing. */
  isCurrent: boolean;
}

export function TodayCard({ items, isCurrent }: TodayCardProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const activeItems = items.filter((item) => Date.parse(item.endsAt) > now);
  const overflowCount = activeItems.length - COLLAPSED_ITEM_COUNT;
  const isCollapsible = overflowCount > 1;
  const visibleItems =
    isCollapsible && !isExpanded ? activeItems.slice(0, COLLAPSED_ITEM_COUNT) : activeItems;
  if (activeItems.length === 0 && !isCurrent) return null;

  return (
    <>
      <SectionHeader title={t("home.today.title")} />
      <ListGroup>
        {activeItems.length === 0 && (
          <ListItem
            leading={<IconTile icon="checkmark-circle" />}
            title={t("home.today.nothingUrgent")}
            subtitle={t("home.today.nothingUrgentMessage")}
          />
        )}
        {visibleItems.map((item) => (
          <TodayRow key={item.kind} item={item} today={getIstanbulDate(now)} />
        ))}
        {isCollapsible && (
          <Button
            variant="text"
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            label={
              isExpanded
                ? t("home.today.showLess")
                : t("home.today.showMore", { count: overflowCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </>
  );
}
