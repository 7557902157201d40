import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_NAME_LENGTH, type FieldFormValues } from "../../../domain/fields/useFieldForm";
import type { Field } from "../../../domain/fields/useFields";
import { AppBar } from "../../../shared/components/AppBar";
import { Button } from "../../../shared/components/Button";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { TextField } from "../../../shared/components/form/TextField";
import { Screen } from "../../../shared/components/Screen";
import { CultivationInputs } from "../components/CultivationInputs";
import { BoundaryCard } from "./BoundaryCard";
import { DeleteFieldButton } from "./DeleteFieldButton";

interface DetailsStepProps {
  /** Undefined for a new field. */
  field: Field | undefined;
  isSaving: boolean;
  saveError: unknown;
  onShowBoundary: () => void;
  onSave: () => void;
  onDeleted: () => void;
}

export function DetailsStep({
  field,
  isSaving,
  saveError,
  onShowBoundary,
  onSave,
  onDeleted,
}: DetailsStepProps) {
  const { t } = useTranslation();

  return (
    <Screen
      header={
        field ? (
          <AppBar navigationIcon="close" title={t("fields.details.editTitle")} />
        ) : (
          <AppBar title={t("fields.details.title")} subtitle={t("fields.step", { step: 2 })} />
        )
      }
      footer={
        <>
          <ErrorBanner error={saveError} />
          <Button label={t("fields.details.save")} isLoading={isSaving} onPress={onSave} />
        </>
      }
    >
      <BoundaryCard onPress={onShowBoundary} />
      <Controller<FieldFormValues, "name">
        name="name"
        render={({ field: input, fieldState }) => (
          <TextField
            ref={input.ref}
            label={t("fields.details.name")}
            placeholder={t("fields.details.namePlaceholder")}
            error={fieldState.error?.message}
            value={input.value}
            onChangeText={input.onChange}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
      />
      <CultivationInputs />
      {field && <DeleteFieldButton field={field} onDeleted={onDeleted} />}
    </Screen>
  );
}
