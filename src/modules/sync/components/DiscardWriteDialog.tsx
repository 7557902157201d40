import { useTranslation } from "react-i18next";

import type { SyncEntry } from "../../../domain/sync/syncEntry";
import { useDiscardLocalWrite } from "../../../domain/sync/useSyncStatus";
import { ConfirmDialog } from "../../../shared/components/ConfirmDialog";

export function DiscardWriteDialog({ entry, onClose }: { entry: SyncEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const discard = useDiscardLocalWrite();
  const hasServerCopy = Boolean(entry.serverVersion?.data);
  return (
    <ConfirmDialog
      title={t("sync.discard.title")}
      message={t(hasServerCopy ? "sync.discard.changeMessage" : "sync.discard.newRecordMessage")}
      confirmLabel={t("sync.discard.confirm")}
      isLoading={discard.isPending}
      error={discard.error}
      onConfirm={() => discard.mutate(entry, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
