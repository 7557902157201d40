import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteField } from "../../../domain/fields/useFieldActions";
import type { Field } from "../../../domain/fields/useFields";
import { Button } from "../../../shared/components/Button";
import { ConfirmDialog } from "../../../shared/components/ConfirmDialog";

export function DeleteFieldButton({ field, onDeleted }: { field: Field; onDeleted: () => void }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteField(field.id);

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t("fields.deletion.action")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && !deletion.isSuccess && (
        <ConfirmDialog
          title={t("fields.deletion.title")}
          message={t("fields.deletion.message", { name: field.name })}
          confirmLabel={t("common.delete")}
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
