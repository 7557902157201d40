import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildProduct } from "../../../../test/builders/records";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { saveRecords } from "../../../domain/sync/recordActions";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";

beforeEach(() => signInFarmer());

test("sign-out warns about unsent records", async () => {
  await saveRecords("product", [buildProduct(), buildProduct()]);
  await renderApp("Settings");

  await userEvent.press(screen.getByText("Çıkış yap"));

  expect(screen.getByText(/^2 kaydınız henüz bankaya gönderilmedi/)).toBeOnTheScreen();
});

test("a toggle that the server did not store returns to its value, with the reason", async () => {
  await renderApp("Settings");

  await userEvent.press(screen.getByRole("switch", { name: "Fırtına ve don" }));

  expect(await screen.findByText(/^Bağlantı kurulamadı/)).toBeOnTheScreen();
  expect(
    await screen.findByRole("switch", { name: "Fırtına ve don", checked: true }),
  ).toBeOnTheScreen();
});

test("a denied notification permission leads to the system settings", async () => {
  jest.mocked(getDeviceAdapters().notifications).getPermission.mockResolvedValue("denied");
  await renderApp("Settings");

  await userEvent.press(await screen.findByText("İzin ver"));

  await waitFor(() => expect(getDeviceAdapters().openSystemSettings).toHaveBeenCalled());
});
