import { useTranslation } from "react-i18next";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { ErrorBanner } from "./ErrorBanner";
import { ModalSheet } from "./ModalSheet";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <ModalSheet title={title} onClose={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      <ErrorBanner error={error} />
      <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button variant="text" label={t("common.cancel")} onPress={onCancel} />
    </ModalSheet>
  );
}
