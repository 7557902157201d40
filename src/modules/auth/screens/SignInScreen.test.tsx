import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildProfile } from "../../../../test/builders/profile";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp } from "../../../../test/renderApp";
import { navigationRef } from "../../../app/navigation/navigationRef";
import { useSessionStore } from "../../../domain/session/sessionStore";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";

const CHALLENGE = { challengeId: "first", maskedPhone: "0532 ••• •• 47", resendDelaySeconds: 0 };

let api: FakeApi;

beforeEach(async () => {
  api = createFakeApi();
  api.setResponse("post", "/auth/login", CHALLENGE);
  api.setResponse("post", "/auth/verify", { token: "token", profile: buildProfile() });
  await renderApp("CardLoan");
});

async function submitCredentials() {
  await userEvent.paste(screen.getByLabelText("T.C. kimlik numarası"), "100 000 001 46");
  await userEvent.paste(screen.getByLabelText("Şifre"), "password");
  await userEvent.press(screen.getByRole("button", { name: "Giriş yap" }));
  return screen.findByLabelText("SMS kodu");
}

test("reports a wrong checksum as soon as the eleventh digit is typed", async () => {
  await userEvent.type(screen.getByLabelText("T.C. kimlik numarası"), "10000000147");

  expect(await screen.findByText(/kimlik numarası geçerli değil/)).toBeOnTheScreen();
});

test("takes the code from a whole pasted SMS and opens Home", async () => {
  fireEvent.changeText(await submitCredentials(), "3 dakika geçerli kodunuz: 048271.");

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe("Home"));
  expect(api.listRequests("post", "/auth/verify")[0]?.body.code).toBe("048271");
});

test("answers the new challenge after a resend", async () => {
  api.setResponse("post", "/auth/resend", { ...CHALLENGE, challengeId: "second" });
  const codeInput = await submitCredentials();

  await userEvent.press(screen.getByRole("button", { name: "Yeni kod gönder" }));
  fireEvent.changeText(codeInput, "048271");

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedIn"));
  expect(api.listRequests("post", "/auth/verify")[0]?.body.challengeId).toBe("second");
});

test("starts no session until a temporary password is replaced", async () => {
  const profile = buildProfile({ mustChangePassword: true });
  api.setResponse("post", "/auth/verify", { token: "token", profile });

  fireEvent.changeText(await submitCredentials(), "048271");

  expect(await screen.findByLabelText("Geçici şifre")).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe("guest");
});

test("continuing as a guest also closes the private screen that asked for the sign-in", async () => {
  await userEvent.press(screen.getByRole("button", { name: "Misafir olarak devam et" }));

  expect(navigationRef.getCurrentRoute()?.name).toBe("Home");
});

test("is hidden from screenshots", () => {
  expect(getDeviceAdapters().screenCapture.setCaptureBlocked).toHaveBeenLastCalledWith(true);
});
