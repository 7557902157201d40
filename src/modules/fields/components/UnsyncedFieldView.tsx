import { useTranslation } from "react-i18next";

import type { Field } from "../../../domain/fields/useFields";
import { StateView } from "../../../shared/components/StateView";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

const STATUS_STYLES = {
  pending: { icon: "cloud-upload", tone: "warning" },
  refused: { icon: "alert-circle", tone: "danger" },
} as const;

/** What an advisory tab shows while the server lacks the current version of `field`. */
export function UnsyncedFieldView({ field }: { field: Field }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = field.syncStatus === "refused" ? "refused" : "pending";
  return (
    <StateView
      {...STATUS_STYLES[status]}
      title={t(`fieldDetail.unsynced.${status}.title`)}
      message={t(`fieldDetail.unsynced.${status}.message`)}
      action={{
        variant: "secondary",
        label: t(`fieldDetail.unsynced.${status}.action`),
        onPress: () => navigation.navigate("SyncStatus"),
      }}
    />
  );
}
