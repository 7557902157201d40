import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { isServerReady } from "../../services/sync/isServerReady";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { useIsOnline } from "../../shared/hooks/useIsOnline";
import { PUBLIC_SCOPE } from "../cache/queryClient";
import { startOfflineSession } from "../session/sessionLifecycle";
import type { Profile } from "../session/sessionStore";

const POLLING_OPTIONS = { meta: { isMemoryOnly: true }, gcTime: 0, refetchInterval: 10_000 };

interface OfflineOffer {
  isOffered: boolean;
  isScreenLockMissing: boolean;
  isUnlocking: boolean;
  hasUnlockFailed: boolean;
  unlockLocalData: () => void;
}

/** Offers the local data of `profile`, whose session has expired, while nobody can sign in. */
export function useOfflineOffer(profile: Profile, onUnlock: () => void): OfflineOffer {
  const { t } = useTranslation();
  const { deviceLock } = getDeviceAdapters();
  const isOnline = useIsOnline();
  const readiness = useQuery({
    ...POLLING_OPTIONS,
    queryKey: [PUBLIC_SCOPE, "profile", "isServerReady"],
    queryFn: ({ signal }) => isServerReady(signal),
  });
  const screenLock = useQuery({
    ...POLLING_OPTIONS,
    queryKey: [PUBLIC_SCOPE, "profile", "hasScreenLock"],
    queryFn: () => deviceLock.hasScreenLock(),
  });
  const unlock = useMutation({
    async mutationFn() {
      const isOwner = await deviceLock.authenticateOwner(t("sync.offer.prompt"));
      if (!isOwner) throw new Error("authenticateOwner returned false");
      await startOfflineSession(profile);
    },
    onSuccess: onUnlock,
  });

  return {
    isOffered: !isOnline || readiness.data === false,
    isScreenLockMissing: screenLock.data === false,
    isUnlocking: unlock.isPending,
    hasUnlockFailed: unlock.isError,
    unlockLocalData: unlock.mutate,
  };
}
