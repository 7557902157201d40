import { screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  buildAccount,
  buildDrawdown,
  buildLiability,
  buildOffer,
} from "../../../../test/builders/banking";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";

let api: FakeApi;

beforeEach(async () => {
  api = createFakeApi();
  api.setResponse("get", "/accounts", [buildAccount()]);
  api.setResponse("get", "/liabilities", [buildLiability()]);
  api.setResponse("get", "/offers", [buildOffer()]);
  await signInFarmer();
});

async function openMyBank() {
  await renderApp("MyBank");
  await screen.findByText("Hazır krediler");
}

test("totals each currency separately", async () => {
  api.setResponse("get", "/accounts", [
    buildAccount({ id: "1", balance: "1000.10" }),
    buildAccount({ id: "2", balance: "2000.20" }),
    buildAccount({ id: "3", balance: "40.00", currency: "EUR" }),
    buildAccount({ id: "4", balance: "50.00", currency: "EUR" }),
  ]);

  await openMyBank();

  expect(screen.getByText("₺3.000,30")).toBeOnTheScreen();
  expect(screen.getByText("€90,00")).toBeOnTheScreen();
});

test("shares an IBAN without its spaces", async () => {
  await openMyBank();
  await userEvent.press(screen.getByText("TR33 •••• 1326"));
  await screen.findByText("TR33 0006 1005 1978 6457 8413 26");

  await userEvent.press(screen.getByRole("button", { name: "IBAN’ı paylaş" }));

  const { shareText } = getDeviceAdapters().sharing;
  await waitFor(() => expect(shareText).toHaveBeenCalledWith("TR330006100519786457841326"));
});

test("masking hides every amount", async () => {
  await openMyBank();

  await userEvent.press(screen.getByRole("button", { name: "Bakiyeleri gizle" }));

  expect(screen.queryAllByText(/₺/)).toEqual([]);
});

test("used and expired offers are not ready loans", async () => {
  api.setResponse("get", "/offers", [
    buildOffer({ status: "used" }),
    buildOffer({ status: "expired" }),
  ]);

  await openMyBank();

  expect(screen.getByText("Hazır krediniz yok")).toBeOnTheScreen();
});

test("disables applying and drawing while the bank is unreachable", async () => {
  await openMyBank();

  api.simulateTimeout("get", "/accounts");
  await userEvent.press(screen.getByRole("button", { name: "Yenile" }));

  expect(await screen.findByText("Başvuru ve kullanım için bağlantı gerekir.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Krediye başvur" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Kullan: İşletme kredisi" })).toBeDisabled();
});

test("marks an instalment that is past its due date", async () => {
  api.setResponse("get", "/liabilities", [buildLiability({ nextDueDate: "2020-06-15" })]);
  await openMyBank();

  await userEvent.press(screen.getByRole("radio", { name: "Borçlar" }));

  expect(screen.getByText("Ödeme günü geçti · 15 Haz 2020")).toBeOnTheScreen();
});

test("a liability from a drawdown opens with its schedule", async () => {
  api.setResponse("get", "/liabilities", [buildLiability({ drawdownId: "drawdown-1" })]);
  api.setResponse("get", "/drawdowns/{drawdown_id}", buildDrawdown());
  await openMyBank();

  await userEvent.press(screen.getByRole("radio", { name: "Borçlar" }));
  await userEvent.press(screen.getByText("Traktör kredisi"));

  expect(await screen.findByText("13 Mar 2028")).toBeOnTheScreen();
});
