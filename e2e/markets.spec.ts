import { randomUUID } from "node:crypto";

import { getIstanbulDate } from "../src/shared/utils/dates";
import { expect, test } from "./support/fixtures";
import { getPriceButton, openCategory } from "./support/markets";
import { OperatorClient } from "./support/operator";

test.beforeEach(async ({ app, page }) => {
  await app.openApp();
  await app.openTab("Markets");
  await getPriceButton(page, "Mısır").waitFor();
});

test("acceptance 11: Markets opens offline with cached prices and their update time", async ({
  app,
  page,
}) => {
  await app.openTab("Home");

  await app.interceptApi(/./, "networkError");
  await page.reload();
  await app.openTab("Markets");

  await expect(getPriceButton(page, "Mısır")).toContainText(/kg · (\d\d:\d\d|dün)₺14,25/);
  await expect(app.getText("İnternet bağlantısı yok")).toBeVisible();
  await expect(app.getText(/^Son güncelleme: (bugün|dün) \d\d:\d\d$/)).toBeVisible();
});

test("a favourite comes first after a restart", async ({ app, page }) => {
  await getPriceButton(page, "Mısır").click();
  await app.getButton("Favorilere ekle").click();
  await app.getButton("Favorilerden çıkar").waitFor();

  await page.reload();
  await app.openTab("Markets");

  await expect(getPriceButton(page, ".+ / kg").first()).toHaveAccessibleName(/^Mısır, Favori, /);
});

test("touching the chart reads out the price of the nearest day", async ({ app, page }) => {
  await getPriceButton(page, "Mısır").click();
  const chart = page.getByRole("img", { name: /fiyat grafiği/ });
  const summary = await chart.getAttribute("aria-label");
  const firstPrice = summary?.match(/İlk fiyat (₺\d+,\d+)/)?.[1];

  await chart.click({ position: { x: 4, y: 120 } });

  await expect(app.getText(new RegExp(` · ${firstPrice}$`))).toBeVisible();
});

test("a price that the operator publishes appears in the open app", async ({ page, request }) => {
  const operator = new OperatorClient(request);
  const name = `Eşek sütü ${randomUUID().slice(0, 8)}`;
  await openCategory(page, "Süt");
  await getPriceButton(page, "Koyun sütü").waitFor();

  const item = await operator.requestApi("post", "/operator/price-items", {
    body: { category: "milk", name, unit: "litre", source: "Bölge ortalaması" },
  });
  await operator.requestApi("put", "/operator/price-items/{item_id}/quotes/{quoted_on}", {
    path: { item_id: item.id, quoted_on: getIstanbulDate() },
    body: { price: "1250.7182" },
  });

  await expect(getPriceButton(page, name)).toContainText("₺1.250,7182");
});
