import { createDeviceToken, fetchAlerts, type Alert } from "../../services/alerts/alertsApi";
import {
  deleteRegistration,
  readAlertSchedule,
  readRegistration,
  writeAlertSchedule,
  writeRegistration,
  type DeviceRegistration,
} from "../../services/alerts/alertStorage";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { hasErrorCode } from "../../shared/utils/ApiError";
import { createSerialQueue } from "../../shared/utils/createSerialQueue";
import { logWarning } from "../../shared/utils/logger";
import { useSessionStore } from "../session/sessionStore";

// Longer than any alert stays listed.
const SCHEDULE_RETENTION_MS = 30 * 24 * 3_600_000;

// The WebSocket and the background poll can ask at the same moment.
const runExclusively = createSerialQueue();

/** Schedules each alert that this phone has not handled, and cancels those no longer listed. */
async function reconcileNotifications(userId: string, alerts: Alert[]): Promise<void> {
  const { notifications } = getDeviceAdapters();
  const schedule = await readAlertSchedule(userId);
  const now = Date.now();

  for (const [id, showTime] of Object.entries(schedule)) {
    if (alerts.some((alert) => alert.id === id)) continue;
    if (showTime > now) await notifications.cancelNotification(id);
    if (showTime > now || showTime < now - SCHEDULE_RETENTION_MS) delete schedule[id];
  }
  await writeAlertSchedule(userId, schedule);

  for (const { id, kind, fieldId, title, body, delaySeconds } of alerts) {
    if (id in schedule) continue;
    await notifications.scheduleNotification({
      id,
      title,
      body,
      delaySeconds,
      target: { kind, fieldId },
    });
    schedule[id] = now + delaySeconds * 1000;
    await writeAlertSchedule(userId, schedule);
  }
}

async function registerDevice(): Promise<DeviceRegistration | null> {
  const { status, profile } = useSessionStore.getState();
  if (status !== "signedIn") return null;
  const registration = { userId: profile.id, token: await createDeviceToken() };
  await writeRegistration(registration);
  await getDeviceAdapters().notifications.setBackgroundPollEnabled(true);
  return registration;
}

/** Turns the server's alerts into local notifications, in an open or a closed app. Never rejects. */
export function deliverAlerts(): Promise<void> {
  return runExclusively(async () => {
    if ((await getDeviceAdapters().notifications.getPermission()) !== "granted") return;
    const registration = (await readRegistration()) ?? (await registerDevice());
    if (!registration) return;
    try {
      await reconcileNotifications(registration.userId, await fetchAlerts(registration.token));
    } catch (error) {
      if (!hasErrorCode(error, "invalid_session")) throw error;
      await deleteRegistration();
    }
  }).catch((error: unknown) => logWarning("alert_delivery_failed", error));
}

/** Replaces the device token after a sign-in, so that signing out of this session revokes it. */
export async function enableAlerts(): Promise<void> {
  try {
    await runExclusively(deleteRegistration);
    await getDeviceAdapters().notifications.requestPermission();
  } catch (error) {
    logWarning("alert_setup_failed", error);
  }
  await deliverAlerts();
}

export function disableAlerts(userId: string): Promise<void> {
  const { notifications } = getDeviceAdapters();
  return runExclusively(async () => {
    await deleteRegistration();
    await notifications.clearNotifications();
    await notifications.setBackgroundPollEnabled(false);
    await reconcileNotifications(userId, []);
  }).catch((error: unknown) => logWarning("alert_cleanup_failed", error));
}
