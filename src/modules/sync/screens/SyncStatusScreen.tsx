import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHasAccess } from "../../../domain/session/sessionStore";
import {
  getUnsyncedState,
  type SyncEntry,
  type UnsyncedState,
} from "../../../domain/sync/syncEntry";
import { requestSync } from "../../../domain/sync/syncScheduler";
import { useSyncStatus } from "../../../domain/sync/useSyncStatus";
import { useSyncSummary } from "../../../domain/sync/useSyncSummary";
import { AppBar } from "../../../shared/components/AppBar";
import { AppText } from "../../../shared/components/AppText";
import { Button } from "../../../shared/components/Button";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { spacing } from "../../../shared/styles/tokens";
import { DiscardWriteDialog } from "../components/DiscardWriteDialog";
import { SyncFailureBanner } from "../components/SyncFailureBanner";
import { UnreadableRecordsBanner } from "../components/UnreadableRecordsBanner";
import { UnsyncedRecordCard } from "../components/UnsyncedRecordCard";

const SECTION_ORDER: UnsyncedState[] = ["refused", "superseded", "pending"];

type Row = SyncEntry | { id: UnsyncedState; count: number };

function buildRows(entries: SyncEntry[]): Row[] {
  return SECTION_ORDER.flatMap((state): Row[] => {
    const section = entries.filter((entry) => getUnsyncedState(entry) === state);
    return section.length > 0 ? [{ id: state, count: section.length }, ...section] : [];
  });
}

export function SyncStatusScreen({ navigation }: ScreenProps<"SyncStatus">) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isSignedIn = useHasAccess("signedIn");
  const { entries, isRunning, runError, lastPullTime } = useSyncStatus();
  const { unreadableCount } = useSyncSummary();
  const [entryToDiscard, setEntryToDiscard] = useState<SyncEntry | null>(null);

  const lastContact = lastPullTime
    ? t("sync.lastContact", { time: formatTimestamp(lastPullTime) })
    : undefined;
  const banners = (
    <View style={styles.banners}>
      <SyncFailureBanner runError={runError} />
      {unreadableCount > 0 && <UnreadableRecordsBanner count={unreadableCount} />}
    </View>
  );

  function renderRow({ item }: { item: Row }) {
    if ("kind" in item) {
      return <UnsyncedRecordCard entry={item} onDiscard={() => setEntryToDiscard(item)} />;
    }
    return (
      <AppText role="heading" variant="title3" style={styles.heading}>
        {t(`sync.counts.${item.id}`, { count: item.count })}
      </AppText>
    );
  }

  return (
    <Screen
      isScrollable={entries.length === 0}
      header={<AppBar title={t("sync.title")} subtitle={lastContact} />}
      footer={
        isSignedIn ? (
          <Button
            icon="sync"
            label={t("sync.syncNow")}
            isLoading={isRunning}
            onPress={requestSync}
          />
        ) : (
          <Button label={t("sync.signInToSync")} onPress={() => navigation.navigate("SignIn")} />
        )
      }
    >
      {entries.length > 0 ? (
        <FlashList
          data={buildRows(entries)}
          keyExtractor={(row) => row.id}
          getItemType={(row) => ("kind" in row ? "record" : "heading")}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={renderRow}
          ListHeaderComponent={banners}
          contentContainerStyle={styles.list}
        />
      ) : (
        banners
      )}
      {entries.length === 0 && unreadableCount === 0 && (
        <StateView
          icon="cloud-done"
          title={t("sync.syncedTitle")}
          message={t("sync.syncedMessage")}
        />
      )}
      {entryToDiscard && (
        <DiscardWriteDialog entry={entryToDiscard} onClose={() => setEntryToDiscard(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  banners: { gap: spacing.md, paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
