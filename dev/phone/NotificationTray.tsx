import { useEffect } from "react";

import {
  dismissNotification,
  tapNotification,
  useNotificationTray,
} from "../adapters/browserNotifications";
import { SystemBanner } from "./SystemBanner";

const DISPLAY_DURATION_MS = 6000;

/** Shows due notifications one after another. */
export function NotificationTray() {
  const notification = useNotificationTray((tray) => tray[0]);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => dismissNotification(notification), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <SystemBanner
      title={notification.title}
      text={notification.body}
      onPress={() => tapNotification(notification)}
    />
  );
}
