import { expect, test } from "./support/fixtures";
import { OperatorClient } from "./support/operator";

test("a guest searches the cached FAQ without the server", async ({ app, page }) => {
  await app.openApp();
  await app.openModule("useful_info");
  await app.getButton("Tarlamı nasıl eklerim?").click();
  await app.goBack();

  await app.interceptApi(/./, "networkError");
  await page.reload();
  await app.openModule("useful_info");
  await page.getByRole("searchbox").fill("ILACLAMA");
  await app.getButton("İlaçlama saati nasıl belirleniyor?").click();

  await expect(app.getText(/^Rüzgâr saniyede 1–4 metre/)).toBeVisible();
  await expect(app.getButton("Tarlamı nasıl eklerim?")).toBeHidden();
});

test("publishing and withdrawing a question updates the open screen", async ({ app, request }) => {
  const operator = new OperatorClient(request);
  const body = { question: "Şubeler kaçta açılır?", answer: "Saat 09.00’da.", order: 100 };
  await app.signInNewFarmer("minimal");
  await app.openModule("useful_info");
  await app.getButton("Tarlamı nasıl eklerim?").waitFor();

  const item = await operator.requestApi("post", "/operator/faq", { body });
  await expect(app.getButton(body.question)).toBeVisible();

  await operator.requestApi("delete", "/operator/faq/{item_id}", { path: { item_id: item.id } });
  await expect(app.getButton(body.question)).toBeHidden();
});
