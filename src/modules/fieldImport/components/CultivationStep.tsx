import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ImportCandidate } from "../../../domain/fieldImport/importCandidates";
import { AppBar } from "../../../shared/components/AppBar";
import { AppText } from "../../../shared/components/AppText";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { Screen } from "../../../shared/components/Screen";
import { spacing } from "../../../shared/styles/tokens";
import { CultivationInputs } from "../../fields/components/CultivationInputs";
import { FieldThumbnail } from "../../fields/components/FieldThumbnail";
import { FieldTotals } from "../../fields/components/FieldTotals";

const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_SIZE = 56;

interface CultivationStepProps {
  candidates: ImportCandidate[];
  isSaving: boolean;
  saveError: unknown;
  onSave: () => void;
}

export function CultivationStep({ candidates, isSaving, saveError, onSave }: CultivationStepProps) {
  const { t } = useTranslation();

  return (
    <Screen
      header={
        <AppBar title={t("fieldImport.detailsTitle")} subtitle={t("fields.step", { step: 2 })} />
      }
      footer={
        <>
          <ErrorBanner error={saveError} />
          <Button
            label={t("fieldImport.save", { count: candidates.length })}
            isLoading={isSaving}
            onPress={onSave}
          />
        </>
      }
    >
      <Card>
        <View style={styles.thumbnails}>
          {candidates.slice(0, MAX_THUMBNAIL_COUNT).map((candidate) => (
            <FieldThumbnail key={candidate.id} field={candidate} size={THUMBNAIL_SIZE} />
          ))}
        </View>
        <View>
          <FieldTotals fields={candidates} variant="title3" />
          {candidates.length > 1 && (
            <AppText variant="label" color="textSecondary">
              {t("fieldImport.detailsHint")}
            </AppText>
          )}
        </View>
      </Card>
      <CultivationInputs />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: "row", gap: spacing.sm },
});
