import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { EntryType } from "../../../domain/budget/budgetRecords";
import { useSelectedPeriod } from "../../../domain/budget/periodStore";
import { useExportEntries } from "../../../domain/budget/useExportEntries";
import { useFilteredEntries } from "../../../domain/budget/useFilteredEntries";
import { AppBar } from "../../../shared/components/AppBar";
import { Chip } from "../../../shared/components/Chip";
import { SearchField } from "../../../shared/components/form/SearchField";
import { Screen } from "../../../shared/components/Screen";
import { ScrollContent } from "../../../shared/components/ScrollContent";
import { StateView } from "../../../shared/components/StateView";
import { spacing } from "../../../shared/styles/tokens";
import { ChipRow } from "../components/ChipRow";
import { EntryList } from "../components/EntryList";
import { usePeriodName } from "../usePeriodName";

export function BudgetEntriesScreen() {
  const { t } = useTranslation();
  const period = useSelectedPeriod();
  const periodName = usePeriodName(period);
  const [query, setQuery] = useState("");
  const [isPeriodOnly, setIsPeriodOnly] = useState(true);
  const [type, setType] = useState<EntryType | null>(null);
  const entries = useFilteredEntries({ query, type, period: isPeriodOnly ? period : null });
  const exportMutation = useExportEntries();

  function clearFilters() {
    setQuery("");
    setType(null);
  }

  const emptyAction = isPeriodOnly
    ? { label: t("budget.list.searchAllPeriods"), onPress: () => setIsPeriodOnly(false) }
    : { label: t("budget.list.showAll"), onPress: clearFilters };

  return (
    <Screen
      isScrollable={false}
      header={
        <AppBar
          title={t("budget.list.title")}
          subtitle={t("budget.entryCount", { count: entries.length })}
          action={{
            icon: "share-outline",
            label: t("budget.export.action"),
            isDisabled: entries.length === 0,
            isLoading: exportMutation.isPending,
            onPress: () => exportMutation.mutate(entries),
          }}
        />
      }
    >
      <View style={styles.filters}>
        <SearchField placeholder={t("budget.list.search")} value={query} onChangeText={setQuery} />
        <ChipRow>
          <Chip
            icon="calendar-outline"
            label={periodName}
            isSelected={isPeriodOnly}
            onPress={() => setIsPeriodOnly(!isPeriodOnly)}
          />
          {(["income", "expense"] as const).map((chipType) => (
            <Chip
              key={chipType}
              label={t(`budget.${chipType}`)}
              isSelected={type === chipType}
              onPress={() => setType(type === chipType ? null : chipType)}
            />
          ))}
        </ChipRow>
      </View>
      {entries.length > 0 ? (
        <EntryList entries={entries} />
      ) : (
        <ScrollContent>
          <StateView
            icon="search"
            tone="neutral"
            title={t("budget.list.noResults")}
            action={{ variant: "secondary", ...emptyAction }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
