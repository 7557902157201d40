import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildProduct } from "../../../../test/builders/records";
import { createFakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { queryClient } from "../../../domain/cache/queryClient";
import { expireSession, signOut } from "../../../domain/session/sessionLifecycle";
import { useSessionStore } from "../../../domain/session/sessionStore";
import { getRecordStore } from "../../../domain/sync/activeRecords";
import { saveRecords } from "../../../domain/sync/recordActions";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";

const OFFER_BUTTON = { name: "Çevrimdışı devam et" };
const product = buildProduct();

async function renderSignIn() {
  await renderApp("SignIn");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

beforeEach(async () => {
  await signInFarmer();
  await saveRecords("product", [product]);
  expireSession();
});

test("the screen lock opens the last farmer's records without a server session", async () => {
  await renderSignIn();

  await userEvent.press(await screen.findByRole("button", OFFER_BUTTON));

  await waitFor(() => expect(useSessionStore.getState().status).toBe("offline"));
  expect(getRecordStore().getEntry(product.id)?.pendingWrite?.data).toEqual(product);
});

test("a failed screen lock check keeps the session expired", async () => {
  jest.mocked(getDeviceAdapters().deviceLock.authenticateOwner).mockResolvedValue(false);
  await renderSignIn();

  await userEvent.press(await screen.findByRole("button", OFFER_BUTTON));

  expect(await screen.findByText(/Ekran kilidi doğrulanmadı/)).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe("expired");
});

test("a phone without a screen lock is told to set one", async () => {
  jest.mocked(getDeviceAdapters().deviceLock.hasScreenLock).mockResolvedValue(false);

  await renderSignIn();

  expect(await screen.findByText(/ekran kilidi belirleyin/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", OFFER_BUTTON)).not.toBeOnTheScreen();
});

test("there is no offer while the server is reachable", async () => {
  createFakeApi().setResponse("get", "/health/ready", { status: "ready" });

  await renderSignIn();

  expect(screen.queryByRole("button", OFFER_BUTTON)).not.toBeOnTheScreen();
});

test("there is no offer after sign-out", async () => {
  await signOut();

  await renderSignIn();

  expect(screen.queryByRole("button", OFFER_BUTTON)).not.toBeOnTheScreen();
});
