import { useTranslation } from "react-i18next";

import { openAlertTarget } from "../../../domain/alerts/openAlertTarget";
import type { TodayItem } from "../../../domain/home/useHome";
import { IconTile } from "../../../shared/components/IconTile";
import { ListItem } from "../../../shared/components/ListItem";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { getIstanbulDate, type CalendarDate } from "../../../shared/utils/dates";
import { useDayFormatters } from "../../weather/useWeatherFormatters";

const ITEM_ICONS = {
  storm: { icon: "thunderstorm", tone: "danger" },
  frost: { icon: "snow", tone: "info" },
  instalment: { icon: "calendar", tone: "warning" },
  disease: { icon: "mci:virus", tone: "tertiary" },
  problem_zone: { icon: "warning", tone: "warning" },
  spray_window: { icon: "mci:spray-bottle", tone: "primary" },
} as const;

export function TodayRow({ item, today }: { item: TodayItem; today: CalendarDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatPeriod } = useDayFormatters(today);
  const navigation = useAppNavigation();
  const startDate = getIstanbulDate(item.startsAt);
  const isInstalment = item.kind === "instalment";

  function formatSubjects(): string {
    const count = item.subjectCount - 1;
    if (count === 0) return item.subject;
    return t(isInstalment ? "home.today.moreLoans" : "home.today.moreFields", {
      name: item.subject,
      count,
    });
  }

  function formatSubtitle(): string {
    if (item.kind === "disease" || item.kind === "problem_zone") return formatSubjects();
    const time = isInstalment
      ? formatDate(startDate, "dayMonth")
      : formatPeriod(item.startsAt, item.endsAt);
    return [time, formatSubjects()].join(item.subjectCount > 1 ? "\n" : " · ");
  }

  return (
    <ListItem
      leading={<IconTile {...ITEM_ICONS[item.kind]} />}
      title={
        isInstalment && startDate < today
          ? t("home.today.overdueInstalment")
          : t(`home.today.kinds.${item.kind}`)
      }
      subtitle={formatSubtitle()}
      onPress={() => openAlertTarget(navigation, item)}
    />
  );
}
