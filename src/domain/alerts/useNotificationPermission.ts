import { useQuery } from "@tanstack/react-query";

import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { PUBLIC_SCOPE } from "../cache/queryClient";
import { deliverAlerts } from "./alertDelivery";

/** The permission is read again when the app returns from the system settings. */
export function useNotificationPermission(): { isMissing: boolean; requestPermission: () => void } {
  const { notifications } = getDeviceAdapters();
  const { data: permission = "granted", refetch } = useQuery({
    queryKey: [PUBLIC_SCOPE, "alerts", "permission"],
    queryFn: () => notifications.getPermission(),
    meta: { isMemoryOnly: true },
  });

  async function requestPermission() {
    if (permission === "denied") return getDeviceAdapters().openSystemSettings();
    await notifications.requestPermission();
    await Promise.all([refetch(), deliverAlerts()]);
  }

  return { isMissing: permission !== "granted", requestPermission };
}
