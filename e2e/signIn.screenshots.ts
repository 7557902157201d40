import { defineScreenshots } from "./support/screenshots";

defineScreenshots("sign-in", async ({ app, t, captureScreen }) => {
  const login = await app.createFarmer("minimal");
  await app.openApp();
  await app.openModule("banking");
  await captureScreen("sign-in-empty");

  await app.submitCredentials({ ...login, nationalId: "12345678951", password: "" });
  await captureScreen("sign-in-invalid");

  await app.submitCredentials(login);
  const codeInput = app.getInput(t("common.smsCode.label"));
  await codeInput.fill("4827");
  await captureScreen("sign-in-code");
});
