import { act } from "@testing-library/react-native";

import { renderApp, signInFarmer } from "../../../test/renderApp";
import { expireSession } from "../../domain/session/sessionLifecycle";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import type { NotificationTarget } from "../../shared/device/notifications";
import { navigationRef } from "./navigationRef";

async function tapNotification(target: NotificationTarget) {
  const [listener] = jest.mocked(getDeviceAdapters().notifications).subscribeToTaps.mock.lastCall!;
  await act(async () => listener(target));
}

beforeEach(() => signInFarmer());

test.each([
  ["storm", "weather"],
  ["frost", "weather"],
  ["disease", "disease"],
  ["spray_window", "operations"],
])("a %s notification opens the field's %s tab", async (kind, tab) => {
  await renderApp("Tabs");

  await tapNotification({ kind, fieldId: "field-1" });

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "FieldDetail",
    params: { fieldId: "field-1", tab },
  });
});

test("after expiry, a notification's screen waits below Sign-in", async () => {
  expireSession();
  await renderApp("SignIn");

  await tapNotification({ kind: "loan_status", fieldId: null });

  const routeNames = navigationRef.getRootState()?.routes.map((route) => route.name);
  expect(routeNames).toEqual(["Tabs", "LoanApplications", "SignIn"]);
});

test.each([
  ["MyBank", true],
  ["News", false],
] as const)("on %s, screen capture blocking is %s", async (routeName, isBlocked) => {
  await renderApp(routeName);

  expect(getDeviceAdapters().screenCapture.setCaptureBlocked).toHaveBeenLastCalledWith(isBlocked);
});
