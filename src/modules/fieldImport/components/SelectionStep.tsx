import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ImportCandidate } from "../../../domain/fieldImport/importCandidates";
import { useRemainingFieldCount } from "../../../domain/fields/useFields";
import { AppBar } from "../../../shared/components/AppBar";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { Footnote } from "../../../shared/components/Footnote";
import { FieldError } from "../../../shared/components/form/FieldError";
import { Screen } from "../../../shared/components/Screen";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { spacing } from "../../../shared/styles/tokens";
import { playHaptic } from "../../../shared/utils/haptics";
import { FieldTotals } from "../../fields/components/FieldTotals";
import { CandidateCard } from "./CandidateCard";
import { CandidateMap } from "./CandidateMap";

interface SelectionFooterProps {
  selectedCandidates: ImportCandidate[];
  onContinue: () => void;
}

function SelectionFooter({ selectedCandidates, onContinue }: SelectionFooterProps) {
  const { t } = useTranslation();
  const remainingCount = useRemainingFieldCount();
  const isEmpty = selectedCandidates.length === 0;
  const isOverLimit = selectedCandidates.length > remainingCount;
  return (
    <>
      {isOverLimit && <FieldError message={t("fieldImport.overLimit", { remainingCount })} />}
      {isEmpty ? (
        <Footnote icon="information-circle-outline">{t("fieldImport.nothingSelected")}</Footnote>
      ) : (
        <FieldTotals fields={selectedCandidates} variant="label" weight="semibold" align="center" />
      )}
      <Button
        label={t("common.continue")}
        isDisabled={isEmpty || isOverLimit}
        onPress={onContinue}
      />
    </>
  );
}

interface SelectionStepProps extends SelectionFooterProps {
  candidates: ImportCandidate[];
  onSelectionChange: (selectedIds: string[]) => void;
  onDiscardFile: () => void;
}

export function SelectionStep({
  candidates,
  selectedCandidates,
  onSelectionChange,
  onDiscardFile,
  onContinue,
}: SelectionStepProps) {
  const { t } = useTranslation();
  const selectedIds = selectedCandidates.map(({ id }) => id);
  const usableCandidates = candidates.filter(({ error }) => !error);
  const hasUsableCandidate = usableCandidates.length > 0;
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
        <AppBar
          title={t("fieldImport.selectTitle")}
          subtitle={t("fields.step", { step: 1 })}
          onNavigate={onDiscardFile}
        />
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
            {hasUsableCandidate ? (
              <CandidateMap candidates={usableCandidates} selectedIds={selectedIds} />
            ) : (
              <Banner tone="warning" icon="warning" message={t("fieldImport.nothingUsable")} />
            )}
            <SectionHeader
              title={t("fieldImport.shapeCount", { count: candidates.length })}
              action={usableCandidates.length > 1 ? selectionAction : undefined}
            />
          </View>
        }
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
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
