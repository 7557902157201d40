import { useTranslation } from "react-i18next";

import type { ImportCandidate } from "../../../domain/fieldImport/importCandidates";
import { useRemainingFieldCount } from "../../../domain/fields/useFields";
import { Button } from "../../../shared/components/Button";
import { Footnote } from "../../../shared/components/Footnote";
import { FieldError } from "../../../shared/components/form/FieldError";
import { FieldTotals } from "../../fields/components/FieldTotals";

interface SelectionFooterProps {
  selectedCandidates: ImportCandidate[];
  onContinue: () => void;
}

export function SelectionFooter({ selectedCandidates, onContinue }: SelectionFooterProps) {
  const { t } = useTranslation();
  const excessCount = selectedCandidates.length - useRemainingFieldCount();
  const isEmpty = selectedCandidates.length === 0;

  function renderSummary() {
    if (excessCount > 0)
      return <FieldError message={t("fieldImport.overLimit", { excessCount })} />;
    if (isEmpty) {
      return (
        <Footnote icon="information-circle-outline">{t("fieldImport.nothingSelected")}</Footnote>
      );
    }
    return (
      <FieldTotals fields={selectedCandidates} variant="label" weight="semibold" align="center" />
    );
  }

  return (
    <>
      {renderSummary()}
      <Button
        label={t("common.continue")}
        isDisabled={isEmpty || excessCount > 0}
        onPress={onContinue}
      />
    </>
  );
}
