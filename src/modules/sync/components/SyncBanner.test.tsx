import { NavigationContext } from "@react-navigation/native";
import { render, screen, userEvent } from "@testing-library/react-native";

import { buildNote, buildProduct } from "../../../../test/builders/records";
import { signInFarmer } from "../../../../test/renderApp";
import { completeSync, createSyncApi } from "../../../../test/sync/createSyncApi";
import { expireSession, startOfflineSession } from "../../../domain/session/sessionLifecycle";
import { getRecordStore } from "../../../domain/sync/activeRecords";
import { saveRecords } from "../../../domain/sync/recordActions";
import { SyncBanner } from "./SyncBanner";

function renderBanner() {
  const navigation = { navigate: jest.fn() };
  render(
    <NavigationContext value={navigation as never}>
      <SyncBanner />
    </NavigationContext>,
  );
  return navigation;
}

beforeEach(() => void createSyncApi());

test("renders nothing when every record is synced", async () => {
  await signInFarmer();
  await saveRecords("product", [buildProduct()]);
  await completeSync();

  renderBanner();

  expect(screen.toJSON()).toBeNull();
});

test("puts a refused record before pending ones and links to the status screen", async () => {
  await signInFarmer();
  await saveRecords("note", [buildNote()]);
  await completeSync();
  await getRecordStore().saveRecords("product", [buildProduct(), buildProduct()]);
  const { navigate } = renderBanner();

  await userEvent.press(screen.getByRole("button", { name: "İncele" }));

  expect(screen.getByText("1 kayıt eşitlenemedi")).toBeOnTheScreen();
  expect(navigate).toHaveBeenCalledWith("SyncStatus");
});

test("in offline mode, counts what waits for a sign-in and links to it", async () => {
  const profile = await signInFarmer();
  expireSession();
  await startOfflineSession(profile);
  await saveRecords("product", [buildProduct(), buildProduct()]);
  const { navigate } = renderBanner();

  await userEvent.press(screen.getByRole("button", { name: "Giriş yap" }));

  expect(screen.getByText("2 kayıt, giriş yapınca eşitlenecek.")).toBeOnTheScreen();
  expect(navigate).toHaveBeenCalledWith("SignIn");
});
