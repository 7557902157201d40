import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";

import { defineNotificationHandlers, nativeNotifications } from "./nativeNotifications";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({ BackgroundTaskResult: { Success: 1 } }));
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { kind: "storm", fieldId: "field-1" };

test.each([
  [0, { channelId: "alerts" }],
  [7200, { channelId: "alerts", type: "timeInterval", seconds: 7200 }],
])("a delay of %i seconds becomes the trigger %j", async (delaySeconds, trigger) => {
  await nativeNotifications.scheduleNotification({
    id: "alert-1",
    title: "",
    body: "",
    delaySeconds,
    target: TARGET,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ identifier: "alert-1", trigger }),
  );
});

test("the tap that started the app is reported on subscription", () => {
  const response = { notification: { request: { content: { data: TARGET } } } };
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValue(response as never);
  const listener = jest.fn();

  nativeNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(TARGET);
});

test("a permission that cannot be requested again is denied", async () => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain: false } as never);

  expect(await nativeNotifications.getPermission()).toBe("denied");
});

test("the background task polls the alerts", async () => {
  const pollAlerts = jest.fn();
  defineNotificationHandlers(pollAlerts);
  const [, runTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;

  await runTask({} as never);

  expect(pollAlerts).toHaveBeenCalledTimes(1);
});
