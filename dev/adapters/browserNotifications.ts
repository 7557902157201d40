import { create } from "zustand";

import type {
  LocalNotification,
  NotificationAdapter,
  NotificationTarget,
} from "../../src/shared/device/notifications";

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const tapListeners = new Set<(target: NotificationTarget) => void>();

/** Notifications that are due and not yet dismissed, oldest first. */
export const useNotificationTray = create<LocalNotification[]>(() => []);

export function dismissNotification({ id }: LocalNotification): void {
  useNotificationTray.setState(
    (tray) => tray.filter((notification) => notification.id !== id),
    true,
  );
}

export function tapNotification(notification: LocalNotification): void {
  dismissNotification(notification);
  for (const listener of tapListeners) listener(notification.target);
}

async function getPermission() {
  return localStorage.getItem("denyNotifications") ? "denied" : "granted";
}

export const browserNotifications: NotificationAdapter = {
  getPermission,
  requestPermission: getPermission,
  async scheduleNotification(notification) {
    const showNotification = () =>
      useNotificationTray.setState((tray) => [...tray, notification], true);
    timers.set(notification.id, setTimeout(showNotification, notification.delaySeconds * 1000));
  },
  cancelNotification: async (id) => clearTimeout(timers.get(id)),
  async clearNotifications() {
    for (const timer of timers.values()) clearTimeout(timer);
    useNotificationTray.setState([], true);
  },
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
  // A closed tab cannot poll.
  setBackgroundPollEnabled: async () => undefined,
};
