import { buildProfile } from "../test/builders/profile";
import { patchResponse } from "./support/patchResponse";
import { defineScreenshots } from "./support/screenshots";

const PASSWORD_EXPIRED_DETAILS = {
  tr: "Geçici şifrenizin süresi doldu. Yeni şifre için çağrı merkezimizi arayın.",
  en: "Your temporary password has expired. Call our contact centre for a new one.",
};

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

  await page.route("**/auth/login", (route) => {
    const language = route.request().headers()["accept-language"] === "en" ? "en" : "tr";
    const json = { code: "password_expired", detail: PASSWORD_EXPIRED_DETAILS[language] };
    return route.fulfill({ status: 403, json });
  });
  await app.submitCredentials(login);
  await app.getText(t("contact.callCenter.title")).scrollIntoViewIfNeeded();
  await captureScreen("sign-in-password-expired");
  await app.restoreApi();

  await app.submitCredentials(login);
  const codeInput = app.getInput(t("common.smsCode.label"));
  await codeInput.fill("4827");
  await captureScreen("sign-in-code");
  await codeInput.fill("482700");
  await page.getByRole("alert").waitFor();
  await captureScreen("sign-in-code-wrong");

  const data = { nationalId: login.nationalId, password: "wrong password" };
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await page.request.post(`${app.apiUrl}/auth/login`, { data });
  }
  await app.enterSmsCode(login);
  await app.getText(t("auth.lockedTitle")).scrollIntoViewIfNeeded();
  await captureScreen("sign-in-locked");
});

defineScreenshots("first sign-in", async ({ app, page, t, captureScreen }) => {
  const profile = buildProfile({ mustChangePassword: true });
  await patchResponse(page, "**/auth/verify", { profile });
  await app.signInNewFarmer("minimal");
  await app.getInput(t("auth.passwordChange.temporary.current")).waitFor();
  await captureScreen("sign-in-temporary-password");
});
