import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

import type {
  NotificationAdapter,
  NotificationPermission,
} from "../../shared/device/notifications";
import { i18n } from "../../shared/i18n/i18n";

const CHANNEL_ID = "alerts";
const POLL_TASK_NAME = "poll-alerts";
// The shortest interval that Android allows. iOS picks its own times.
const POLL_INTERVAL_MINUTES = 15;

/** Call it at module scope of the entry point: a background launch mounts no component. */
export function defineNotificationHandlers(pollAlerts: () => Promise<void>): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  TaskManager.defineTask(POLL_TASK_NAME, async () => {
    await pollAlerts();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("alerts.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

export const nativeNotifications: NotificationAdapter = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async scheduleNotification({ id, title, body, delaySeconds, target }) {
    await createAndroidChannel();
    const delay = {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: delaySeconds,
    };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { ...target } },
      trigger: { channelId: CHANNEL_ID, ...(delaySeconds > 0 && delay) },
    });
  },
  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { kind, fieldId } = response.notification.request.content.data ?? {};
      listener({ kind: String(kind), fieldId: typeof fieldId === "string" ? fieldId : null });
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
  setBackgroundPollEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(POLL_TASK_NAME, { minimumInterval: POLL_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(POLL_TASK_NAME),
};
