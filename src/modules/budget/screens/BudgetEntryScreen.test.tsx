import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildBudgetEntry, buildProduct } from "../../../../test/builders/records";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { failStorageMethod } from "../../../../test/storageFaults";
import { getRecordStore } from "../../../domain/sync/activeRecords";
import { saveRecords } from "../../../domain/sync/recordActions";
import { getVisibleData } from "../../../domain/sync/syncEntry";

const WHEAT = buildProduct();

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

async function enterIncome(amount: string) {
  await renderApp("Tabs", { screen: "Budget" });
  await pressButton("Kayıt ekle");
  await userEvent.press(screen.getByRole("radio", { name: "Gelir" }));
  await userEvent.type(screen.getByLabelText("Tutar"), amount);
}

function listStoredEntries() {
  return getRecordStore()
    .listEntries()
    .filter(({ kind }) => kind === "budget_entry")
    .flatMap((entry) => getVisibleData(entry) ?? []);
}

beforeEach(async () => {
  // 00:40 on 1 June in Istanbul.
  jest.useFakeTimers({ now: new Date("2027-05-31T21:40:00Z"), advanceTimers: true });
  await signInFarmer();
  await saveRecords("product", [WHEAT]);
});

test("an entry saved at 00:40 Istanbul time on 1 June counts in June", async () => {
  await enterIncome("19,99");

  await pressButton("Geliri kaydet");

  expect(await screen.findByText("Haziran 2027 kârı")).toBeOnTheScreen();
  expect(listStoredEntries()).toMatchObject([{ date: "2027-06-01", amount: 1999 }]);
});

test("a backdated entry is visible after saving, also in a month with later entries", async () => {
  const laterEntries = Array.from({ length: 6 }, () =>
    buildBudgetEntry({ productId: WHEAT.id, date: "2026-10-20" }),
  );
  await saveRecords("budget_entry", laterEntries);
  await enterIncome("75");
  await pressButton(/^Tarih:/);
  fireEvent(screen.getByTestId("date-picker"), "confirm", "2026-10-02");

  await pressButton("Geliri kaydet");

  expect(await screen.findByText("Buğday · 2 Eki")).toBeOnTheScreen();
});

test("a double tap saves one entry", async () => {
  await enterIncome("75");
  const saveButton = screen.getByRole("button", { name: "Geliri kaydet" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await screen.findByText("Haziran 2027 kârı");
  expect(listStoredEntries()).toHaveLength(1);
});

test("a failed save is shown and keeps the form", async () => {
  await enterIncome("75");
  failStorageMethod("multiSet");

  await pressButton("Geliri kaydet");

  expect(await screen.findByText(/^Telefona kaydedilemedi/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Tutar")).toHaveDisplayValue("75");
});

test("an entry whose product was deleted is saved under another product", async () => {
  const entry = buildBudgetEntry();
  await saveRecords("budget_entry", [entry]);
  await renderApp("BudgetEntry", { entryId: entry.id });
  await screen.findByText("Bu kaydın ürünü silinmiş. Başka bir ürün seçin.");

  await userEvent.press(screen.getByRole("checkbox", { name: "Buğday" }));
  await pressButton("Gideri kaydet");

  await screen.findByText("Gider kaydedildi");
  expect(listStoredEntries()).toEqual([{ ...entry, productId: WHEAT.id }]);
});

test("an entry is deleted after a confirmation", async () => {
  const entry = buildBudgetEntry({ productId: WHEAT.id });
  await saveRecords("budget_entry", [entry]);
  await renderApp("BudgetEntry", { entryId: entry.id });

  await pressButton("Kaydı sil");
  await pressButton("Sil");

  await screen.findByText("Kayıt silindi");
  expect(listStoredEntries()).toEqual([]);
});

test("a missing entry is reported", async () => {
  await renderApp("BudgetEntry", { entryId: "missing" });

  expect(await screen.findByText("Kayıt bulunamadı")).toBeOnTheScreen();
});
