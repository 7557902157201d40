import { screen, userEvent } from "@testing-library/react-native";

import { buildBudgetEntry, buildProduct } from "../../../../test/builders/records";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { saveRecords } from "../../../domain/sync/recordActions";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";

const WHEAT = buildProduct({ name: "Buğday" });

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-05-31T09:00:00Z") });
  await signInFarmer();
  await saveRecords("product", [WHEAT, buildProduct({ name: "Arpa" })]);
  await saveRecords("budget_entry", [
    buildBudgetEntry({ productId: WHEAT.id, date: "2027-04-30", amount: 400_000, note: "Üre" }),
    buildBudgetEntry({
      productId: WHEAT.id,
      date: "2027-05-01",
      amount: 1_000_000,
      type: "income",
      category: "sale",
    }),
  ]);
});

describe("overview", () => {
  beforeEach(() => renderApp("Tabs", { screen: "Budget" }));

  test("the previous month shows its loss", async () => {
    await pressButton("Önceki dönem");

    expect(screen.getByText("Nisan 2027 zararı")).toBeOnTheScreen();
  });

  test("the season sums its months", async () => {
    await userEvent.press(await screen.findByRole("radio", { name: "Sezon" }));

    expect(screen.getByText("2026–27 sezonu kârı")).toBeOnTheScreen();
    expect(screen.getByText("₺6.000,00")).toBeOnTheScreen();
  });

  test("an empty period leads to the latest entry", async () => {
    await pressButton("Sonraki dönem");

    await pressButton("Son kayda git");

    expect(screen.getByText("Mayıs 2027 kârı")).toBeOnTheScreen();
  });

  test("a failed export is reported", async () => {
    jest.mocked(getDeviceAdapters().sharing.shareFile).mockRejectedValue(new Error("ENOSPC"));

    await pressButton(/Excel’e aktar/);

    expect(await screen.findByText("Dosya paylaşılamadı. Tekrar deneyin.")).toBeOnTheScreen();
  });
});

describe("with eight products", () => {
  beforeEach(async () => {
    const products = Array.from({ length: 7 }, (_, index) =>
      buildProduct({ name: `Sebze ${index}` }),
    );
    await saveRecords("product", products);
    await saveRecords(
      "budget_entry",
      products.map(({ id }) => buildBudgetEntry({ productId: id, date: "2027-05-02" })),
    );
    await renderApp("Tabs", { screen: "Budget" });
  });

  test("the profit chart starts with five rows", async () => {
    expect(await screen.findAllByText(/^(Buğday|Sebze \d)$/)).toHaveLength(5);
  });

  test("the profit chart expands to every product", async () => {
    await pressButton("Tümünü göster (8)");

    expect(screen.getAllByText(/^(Buğday|Sebze \d)$/)).toHaveLength(8);
  });
});

describe("entry list", () => {
  test("a search without results extends to all periods", async () => {
    await renderApp("BudgetEntries");
    await userEvent.type(await screen.findByRole("searchbox"), "gubre");

    await pressButton("Tüm dönemlerde ara");

    expect(screen.getByText("1 kayıt")).toBeOnTheScreen();
  });
});

describe("products", () => {
  beforeEach(() => renderApp("BudgetProducts"));

  async function renameBarley(name: string) {
    await pressButton(/^Arpa/);
    await userEvent.paste(screen.getByLabelText("Ürün adı"), name);
    await pressButton("Kaydet");
  }

  test("a product is renamed", async () => {
    await renameBarley("Yemlik arpa");

    expect(await screen.findByText("Yemlik arpa")).toBeOnTheScreen();
  });

  test("a duplicate name is refused", async () => {
    await renameBarley("BUĞDAY ");

    expect(await screen.findByText("Bu adla bir ürününüz zaten var.")).toBeOnTheScreen();
  });

  test("a product without entries is deleted after a confirmation", async () => {
    await pressButton("Sil: Arpa");
    await pressButton("Sil");

    await screen.findByText("Ürün silindi");
    expect(screen.queryByText("Arpa")).not.toBeOnTheScreen();
  });

  test.each([
    ["Taşı ve ürünü sil", "Taşı ve sil", "2 kayıt"],
    ["Kayıtlarıyla birlikte sil", "Sil", "0 kayıt"],
  ])(
    "%s, confirmed by %s, leaves the selected product with %s",
    async (action, confirmation, expectedSubtitle) => {
      await pressButton("Sil: Buğday");
      await userEvent.press(await screen.findByRole("checkbox", { name: "Arpa" }));

      await pressButton(action);
      await pressButton(confirmation);

      expect(await screen.findByText(expectedSubtitle)).toBeOnTheScreen();
      expect(screen.queryByText("Buğday")).not.toBeOnTheScreen();
    },
  );
});
