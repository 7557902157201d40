import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ImportCandidate } from "../../../domain/fieldImport/importCandidates";
import { AppBar } from "../../../shared/components/AppBar";
import { AppText } from "../../../shared/components/AppText";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { Screen } from "../../../shared/components/Screen";
import { useIsShortWindow } from "../../../shared/hooks/useIsShortWindow";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { playHaptic } from "../../../shared/utils/haptics";
import { CandidateCard } from "./CandidateCard";
import { CandidateMap } from "./CandidateMap";
import { SelectionFooter } from "./SelectionFooter";

interface SelectionStepProps {
  candidates: ImportCandidate[];
  selectedCandidates: ImportCandidate[];
  onSelectionChange: (selectedIds: string[]) => void;
  onDiscardFile: () => void;
  onContinue: () => void;
}

export function SelectionStep({
  candidates,
  selectedCandidates,
  onSelectionChange,
  onDiscardFile,
  onContinue,
}: SelectionStepProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const selectedIds = selectedCandidates.map(({ id }) => id);
  const usableCandidates = candidates.filter(({ error }) => !error);
  const hasUsableCandidate = usableCandidates.length > 0;
  const map = hasUsableCandidate ? (
    <CandidateMap candidates={usableCandidates} selectedIds={selectedIds} />
  ) : null;
  const selectionAction =
    selectedIds.length === usableCandidates.length
      ? { label: t("fieldImport.selectNone"), onPress: () => onSelectionChange([]) }
      : {
          label: t("fieldImport.selectAll"),
          onPress: () => onSelectionChange(usableCandidates.map(({ id }) => id)),
        };

  function toggleCandidate(toggledId: string) {
    playHaptic("selection");
    onSelectionChange(
      selectedIds.includes(toggledId)
        ? selectedIds.filter((id) => id !== toggledId)
        : [...selectedIds, toggledId],
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <AppBar title={t("fieldImport.selectTitle")} subtitle={t("fields.step", { step: 1 })} />
      }
      footer={
        hasUsableCandidate ? (
          <SelectionFooter selectedCandidates={selectedCandidates} onContinue={onContinue} />
        ) : (
          <Button label={t("fieldImport.chooseAnotherFile")} onPress={onDiscardFile} />
        )
      }
    >
      <FlashList
        tabIndex={0}
        data={candidates}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {!hasUsableCandidate && (
              <Banner tone="warning" icon="warning" message={t("fieldImport.nothingUsable")} />
            )}
            {!isShortWindow && map}
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title3">
                {t("fieldImport.shapeCount", { count: candidates.length })}
              </AppText>
              {usableCandidates.length > 1 && (
                <Button variant="text" {...selectionAction} style={styles.selectionButton} />
              )}
            </View>
          </View>
        }
        // Above the list, the map would leave a short window no room for a boundary.
        ListFooterComponent={isShortWindow ? map : null}
        renderItem={({ item }) => (
          <CandidateCard
            candidate={item}
            isSelected={selectedIds.includes(item.id)}
            onToggle={() => toggleCandidate(item.id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.xs, paddingTop: spacing.xs },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  selectionButton: { paddingHorizontal: 0 },
});
