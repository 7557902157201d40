import { buildPolicy } from "../test/builders/policy";
import { defineScreenshots } from "./support/screenshots";
import { scrollToEnd } from "./support/scrollToEnd";

const LARGE_POLICY = buildPolicy({
  product: "Devlet Destekli Köy Bazlı Kuraklık Verim Sigortası ve Ek Teminatları",
  policyNo: "2026/0042-7730516200918",
  status: "cancelled",
  endDate: "2026-03-01",
  premium: "123456789.00",
  insuredAmount: "987654321.00",
});

defineScreenshots("insurance", async ({ app, page, t, captureScreen }) => {
  await app.interceptApi(/^\/policies/, "noResponse");
  await app.signInNewFarmer("populated");
  await app.openModule("insurance");
  await captureScreen("insurance-loading");
  await app.goBack();

  await app.interceptApi(/^\/policies/, "serverError");
  await app.openModule("insurance");
  await captureScreen("insurance-error");

  await app.interceptApi(/^\/policies/, { json: [] });
  await app.getButton(t("common.retry")).click();
  await captureScreen("insurance-empty");

  await app.interceptApi(/^\/policies/, { json: [LARGE_POLICY] });
  await app.getButton(t("common.refresh")).click();
  await app.getButton(/^Devlet Destekli/).click();
  await captureScreen("insurance-detail-large");
  await app.goBack();

  await app.restoreApi();
  await app.getButton(t("common.refresh")).click();
  await app.getText("Traktör Kaskosu").waitFor();
  await captureScreen("insurance-full");
  await scrollToEnd(page);
  await captureScreen("insurance-end");
  await app.getButton(/^Traktör Kaskosu/).click();
  await captureScreen("insurance-detail");
  await scrollToEnd(page);
  await captureScreen("insurance-detail-end");
  await app.goBack();

  await app.setOffline(true);
  await app.getText(t("common.states.offlineTitle")).scrollIntoViewIfNeeded();
  await captureScreen("insurance-offline");
});
