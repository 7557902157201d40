import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDiscardUnreadableEntries } from "../../../domain/sync/useSyncStatus";
import { Banner } from "../../../shared/components/Banner";
import { ConfirmDialog } from "../../../shared/components/ConfirmDialog";

export function UnreadableRecordsBanner({ count }: { count: number }) {
  const { t } = useTranslation();
  const discard = useDiscardUnreadableEntries();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t("sync.counts.unreadable", { count })}
        message={t("sync.unreadable.message")}
        action={{ label: t("sync.unreadable.action"), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("sync.unreadable.confirmTitle")}
          message={t("sync.unreadable.confirmMessage")}
          confirmLabel={t("sync.unreadable.confirm")}
          isLoading={discard.isPending}
          error={discard.error}
          onConfirm={discard.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
