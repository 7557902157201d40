import { useTranslation } from "react-i18next";

import { useHasAccess } from "../../../domain/session/sessionStore";
import { Banner } from "../../../shared/components/Banner";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { StorageError } from "../../../shared/utils/StorageError";

/** Says why records are not being synced, or renders nothing while they are. */
export function SyncFailureBanner({ runError }: { runError: unknown }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSignedIn = useHasAccess("signedIn");
  if (runError instanceof StorageError) return <ErrorBanner error={runError} />;
  if (isSignedIn && isOnline && !runError) return null;

  const failureTitle = t(isOnline ? "sync.runFailedTitle" : "common.states.offlineTitle");
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={isSignedIn ? failureTitle : t("sync.offlineMode.title")}
      message={t(isSignedIn ? "sync.retryMessage" : "sync.offlineMode.message")}
    />
  );
}
