import { useTranslation } from "react-i18next";

import { useSessionStore } from "../../../domain/session/sessionStore";
import { useSyncSummary } from "../../../domain/sync/useSyncSummary";
import { Banner } from "../../../shared/components/Banner";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

/** Shows the most urgent sync state, or nothing when every record is synced. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sessionStatus = useSessionStore((session) => session.status);
  const { pendingCount, refusedCount, supersededCount, unreadableCount } = useSyncSummary();

  if (sessionStatus === "offline") {
    const count = pendingCount + refusedCount;
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={t("sync.offlineMode.title")}
        message={
          count > 0 ? t("sync.offlineMode.unsent", { count }) : t("sync.offlineMode.message")
        }
        action={{ label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") }}
      />
    );
  }
  if (sessionStatus !== "signedIn") return null;

  const states = [
    { name: "unreadable", count: unreadableCount, tone: "danger", icon: "alert-circle" },
    { name: "refused", count: refusedCount, tone: "danger", icon: "alert-circle" },
    { name: "superseded", count: supersededCount, tone: "info", icon: "swap-horizontal" },
    { name: "pending", count: pendingCount, tone: "warning", icon: "cloud-upload" },
  ] as const;
  const state = states.find(({ count }) => count > 0);
  if (!state) return null;
  return (
    <Banner
      tone={state.tone}
      icon={state.icon}
      title={t(`sync.counts.${state.name}`, { count: state.count })}
      action={{ label: t("sync.review"), onPress: () => navigation.navigate("SyncStatus") }}
    />
  );
}
