import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getUnsyncedState, type SyncEntry } from "../../../domain/sync/syncEntry";
import { useRestoreSupersededWrite } from "../../../domain/sync/useSyncStatus";
import { AppText } from "../../../shared/components/AppText";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { FieldError } from "../../../shared/components/form/FieldError";
import { IconButton } from "../../../shared/components/IconButton";
import { IconTile } from "../../../shared/components/IconTile";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";
import { getErrorMessage } from "../../../shared/utils/getErrorMessage";
import { showToast } from "../../../shared/utils/toast";
import { openCorrection } from "../openCorrection";
import { useRecordTitle } from "../useRecordTitle";

const KIND_STYLES = {
  field: { icon: "leaf", tone: "primary" },
  note: { icon: "document-text", tone: "info" },
  product: { icon: "pricetag", tone: "warning" },
  budget_entry: { icon: "wallet", tone: "tertiary" },
} as const;

function getOperation({ pendingWrite, supersededWrite, serverVersion }: SyncEntry) {
  if (!(pendingWrite ?? supersededWrite)?.data) return "delete";
  return serverVersion ? "update" : "create";
}

export function UnsyncedRecordCard({
  entry,
  onDiscard,
}: {
  entry: SyncEntry;
  onDiscard: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getRecordTitle = useRecordTitle();
  const restoration = useRestoreSupersededWrite();
  const state = getUnsyncedState(entry);
  const serverData = entry.serverVersion?.data;
  const data = (entry.pendingWrite ?? entry.supersededWrite)?.data ?? serverData;
  const kindName = t(`sync.kinds.${entry.kind}`);
  const title = data ? getRecordTitle(data) : kindName;

  function restoreWrite() {
    restoration.mutate(entry, {
      onError: (error) => showToast("error", getErrorMessage(error, t)),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile {...KIND_STYLES[entry.kind]} />
        <View style={styles.titles}>
          <AppText weight="semibold" numberOfLines={state === "superseded" ? undefined : 2}>
            {title}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {kindName} · {t(`sync.operations.${getOperation(entry)}`)}
          </AppText>
        </View>
        {state === "pending" && (
          <IconButton
            icon="close"
            label={`${t("sync.discard.action")}: ${title}`}
            onPress={onDiscard}
          />
        )}
      </View>
      <FieldError message={entry.pendingWrite?.refusal?.detail} />
      {state === "superseded" && (
        <AppText variant="label" color="info">
          {serverData
            ? t("sync.reasons.editedLater", { title: getRecordTitle(serverData) })
            : t("sync.reasons.deletedLater")}
        </AppText>
      )}
      {state !== "pending" && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            isCompact
            label={t(state === "refused" ? "sync.correct" : "sync.restore")}
            onPress={state === "refused" ? () => openCorrection(navigation, entry) : restoreWrite}
            style={styles.action}
          />
          <Button
            variant={state === "refused" ? "dangerText" : "text"}
            label={t(state === "refused" ? "sync.discard.action" : "sync.discard.keepNewer")}
            onPress={onDiscard}
            style={styles.action}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
