/** What a tap on a notification refers to. */
export interface NotificationTarget {
  kind: string;
  fieldId: string | null;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  delaySeconds: number;
  target: NotificationTarget;
}

/** `denied` means that only the system settings can change it. */
export type NotificationPermission = "granted" | "undetermined" | "denied";

export interface NotificationAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Has no effect on a notification that has been shown. */
  cancelNotification(id: string): Promise<void>;
  /** Removes shown and scheduled notifications. */
  clearNotifications(): Promise<void>;
  /** Also reports the tap that started the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
  setBackgroundPollEnabled(isEnabled: boolean): Promise<void>;
}
