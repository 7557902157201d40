import { defineScreenshots } from "./support/screenshots";

defineScreenshots("sign-in", async ({ app, page, t, captureScreen }) => {
  const login = await app.createFarmer("minimal");
  await app.openApp();
  await app.openModule("banking");
  await captureScreen("sign-in-empty");
  await app.getButton(t("auth.forgotPassword")).click();
  await captureScreen("sign-in-forgot-password");
  await app.goBack();

  await app.submitCredentials({ ...login, nationalId: "12345678951", password: "" });
  await captureScreen("sign-in-invalid");

  await app.submitCredentials(login);
  const codeInput = app.getInput(t("common.smsCode.label"));
  await codeInput.fill("4827");
  await captureScreen("sign-in-code");

  const data = { nationalId: login.nationalId, password: "wrong password" };
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await page.request.post(`${app.apiUrl}/auth/login`, { data });
  }
  await app.enterSmsCode(login);
  await app.getText(t("auth.lockedTitle")).scrollIntoViewIfNeeded();
  await captureScreen("sign-in-locked");
});
