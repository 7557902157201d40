import { createFakeApi, type FakeApi } from "../../../test/fakeApi";
import { signInFarmer } from "../../../test/renderApp";
import type { Alert } from "../../services/alerts/alertsApi";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import type { NotificationAdapter } from "../../shared/device/notifications";
import { expireSession, signOut } from "../session/sessionLifecycle";
import { useSessionStore } from "../session/sessionStore";
import { deliverAlerts } from "./alertDelivery";

const STORM: Alert = {
  id: "storm-1",
  kind: "storm",
  title: "Fırtına uyarısı",
  body: "14 tarlanızda fırtına bekleniyor.",
  fieldId: "field-1",
  notifyAt: "2027-05-13T06:00:00Z",
  expiresAt: "2027-05-13T12:00:00Z",
  delaySeconds: 0,
};
const SPRAY_WINDOW: Alert = { ...STORM, id: "spray-1", kind: "spray_window", delaySeconds: 7200 };

let api: FakeApi;
let notifications: jest.Mocked<NotificationAdapter>;

async function receiveAlerts(alerts: Alert[]) {
  api.setResponse("get", "/alerts", alerts);
  await deliverAlerts();
}

beforeEach(async () => {
  api = createFakeApi();
  api.setResponse("post", "/device-tokens", { token: "device_1" });
  notifications = jest.mocked(getDeviceAdapters().notifications);
  await signInFarmer();
  await receiveAlerts([]);
});

test("an alert that the socket and the poll report together appears once", async () => {
  await Promise.all([receiveAlerts([STORM]), receiveAlerts([STORM])]);

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
});

test("alerts arrive with the device token after the session has expired", async () => {
  expireSession();

  await receiveAlerts([STORM]);

  expect(api.listRequests("get", "/alerts").at(-1)?.headers.Authorization).toBe("Bearer device_1");
  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
});

test("a spraying window is scheduled ahead", async () => {
  await receiveAlerts([SPRAY_WINDOW]);

  expect(notifications.scheduleNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: "spray-1", delaySeconds: 7200 }),
  );
});

test("a withdrawn spraying window is cancelled", async () => {
  await receiveAlerts([SPRAY_WINDOW]);

  await receiveAlerts([]);

  expect(notifications.cancelNotification).toHaveBeenCalledWith("spray-1");
});

test("a shown alert is not repeated after its toggle is turned off and on", async () => {
  await receiveAlerts([STORM]);
  await receiveAlerts([]);

  await receiveAlerts([STORM]);

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
});

test("an alert waits until the permission is granted", async () => {
  notifications.getPermission.mockResolvedValue("denied");
  await deliverAlerts();
  await receiveAlerts([STORM]);
  expect(notifications.scheduleNotification).not.toHaveBeenCalled();

  notifications.getPermission.mockResolvedValue("granted");
  await deliverAlerts();

  expect(notifications.scheduleNotification).toHaveBeenCalledTimes(1);
});

test("a revoked device token does not end the session", async () => {
  api.setProblem("get", "/alerts", { status: 401, code: "invalid_session" });

  await deliverAlerts();

  expect(useSessionStore.getState().status).toBe("signedIn");
});

test("sign-out clears notifications and stops their delivery", async () => {
  await signOut();

  await receiveAlerts([STORM]);

  expect(notifications.clearNotifications).toHaveBeenCalled();
  expect(notifications.scheduleNotification).not.toHaveBeenCalled();
});
