import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { sortNewestFirst } from "../../../domain/budget/budgetRecords";
import { PERIOD_KINDS } from "../../../domain/budget/periods";
import {
  selectPeriodKind,
  selectPeriodOfDate,
  useSelectedPeriod,
} from "../../../domain/budget/periodStore";
import { useBudgetReport } from "../../../domain/budget/useBudgetReport";
import { useExportEntries } from "../../../domain/budget/useExportEntries";
import { useRecords } from "../../../domain/sync/useRecords";
import { Button } from "../../../shared/components/Button";
import { IconButton } from "../../../shared/components/IconButton";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { Screen } from "../../../shared/components/Screen";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { StateView } from "../../../shared/components/StateView";
import { TabHeader } from "../../../shared/components/TabHeader";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { SyncBanner } from "../../sync/components/SyncBanner";
import { PeriodReport } from "../components/PeriodReport";
import { ProfitCard } from "../components/ProfitCard";
import { usePeriodName } from "../usePeriodName";

// At a larger font scale, the labelled button would double the height of the fixed header.
const MAX_FONT_SCALE_WITH_LABEL = 1.4;

export function BudgetScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const allEntries = useRecords("budget_entry");
  const productCount = useRecords("product").length;
  const period = useSelectedPeriod();
  const periodName = usePeriodName(period);
  const report = useBudgetReport(period);
  const exportMutation = useExportEntries();
  const hasEntries = report.hasAnyEntry;
  const hasPeriodEntries = report.entries.length > 0;
  const addEntryAction = {
    icon: "add",
    label: t("budget.addEntry"),
    onPress: () => navigation.navigate("BudgetEntry"),
  } as const;

  function selectLatestPeriod() {
    const [latestEntry] = sortNewestFirst(allEntries);
    if (latestEntry) selectPeriodOfDate(latestEntry.date);
  }

  return (
    <Screen
      header={
        <TabHeader title={t("common.modules.budget")}>
          {hasEntries &&
            (fontScale > MAX_FONT_SCALE_WITH_LABEL ? (
              <IconButton {...addEntryAction} />
            ) : (
              <Button isCompact {...addEntryAction} />
            ))}
        </TabHeader>
      }
    >
      <SyncBanner />
      {hasEntries ? (
        <>
          <SegmentedControl
            accessibilityLabel={t("budget.period.label")}
            options={PERIOD_KINDS.map((kind) => ({
              value: kind,
              label: t(`budget.period.kinds.${kind}`),
            }))}
            value={period.kind}
            onChange={selectPeriodKind}
          />
          <ProfitCard period={period} totals={report.totals} />
        </>
      ) : (
        <StateView
          icon="wallet"
          tone="tertiary"
          title={t("budget.empty.title")}
          message={t("budget.empty.message")}
          action={addEntryAction}
        />
      )}
      {hasPeriodEntries && <PeriodReport report={report} />}
      {hasEntries && !hasPeriodEntries && (
        <StateView
          icon="calendar"
          tone="tertiary"
          title={t("budget.empty.periodTitle")}
          action={{
            variant: "secondary",
            label: t("budget.empty.goToLatest"),
            onPress: selectLatestPeriod,
          }}
        />
      )}
      {(hasEntries || productCount > 0) && (
        <ListGroup>
          <ListItem
            leading={<IconTile icon="mci:sprout" />}
            title={t("budget.products.title")}
            subtitle={t("budget.products.count", { count: productCount })}
            onPress={() => navigation.navigate("BudgetProducts")}
          />
          {hasPeriodEntries && (
            <ListItem
              leading={<IconTile icon="share-outline" tone="info" />}
              title={t("budget.export.action")}
              subtitle={`${periodName} · ${t("budget.entryCount", { count: report.entries.length })}`}
              onPress={() => exportMutation.mutate(sortNewestFirst(report.entries))}
            />
          )}
        </ListGroup>
      )}
    </Screen>
  );
}
