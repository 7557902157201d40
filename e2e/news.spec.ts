import { randomUUID } from "node:crypto";

import { expect, test } from "./support/fixtures";
import { OperatorClient } from "./support/operator";

test("a listed article opens offline after a restart", async ({ app, page }) => {
  await app.openApp();
  await app.openModule("news");
  await app.getButton(/^Toprak analizi/).waitFor();
  await app.goBack();

  await app.interceptApi(/./, "networkError");
  await page.reload();
  await app.openModule("news");
  await app.getButton(/^Toprak analizi/).click();

  await expect(app.getText(/^Örnek almak için tarlada zikzak/)).toBeVisible();
});

test("an open article is replaced by a notice when the operator withdraws it", async ({
  app,
  page,
  request,
}) => {
  const operator = new OperatorClient(request);
  const title = `Şube saatleri ${randomUUID().slice(0, 8)}`;
  const item = await operator.requestApi("post", "/operator/news", {
    body: {
      kind: "announcement",
      title,
      body: "Şubeler erken açılacak.",
      publishedAt: "2020-01-06T06:00:00Z",
    },
  });
  await app.openApp();
  await app.openModule("news");
  await page.getByRole("radio", { name: "Duyurular" }).click();
  await app.getText(title).click();
  await app.getText("Şubeler erken açılacak.").waitFor();

  await operator.requestApi("delete", "/operator/news/{news_id}", { path: { news_id: item.id } });

  await expect(app.getText("Bu yazı yayından kaldırıldı")).toBeVisible();
});
