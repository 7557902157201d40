import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildProfile } from "../../../../test/builders/profile";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp } from "../../../../test/renderApp";
import { navigationRef } from "../../../app/navigation/navigationRef";
import { useSignInStore } from "../../../domain/auth/useSignIn";
import { useSessionStore } from "../../../domain/session/sessionStore";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";
import { logWarning } from "../../../shared/utils/logger";

const CHALLENGE = { challengeId: "first", maskedPhone: "0532 ••• •• 47", resendDelaySeconds: 0 };
const LOCKOUT = { status: 423, code: "account_locked", retryAfterSeconds: 900 };
const PASSWORD = "marker-password";

let api: FakeApi;

beforeEach(async () => {
  useSignInStore.setState(useSignInStore.getInitialState());
  api = createFakeApi();
  api.setResponse("post", "/auth/login", CHALLENGE);
  api.setResponse("post", "/auth/verify", { token: "token", profile: buildProfile() });
  api.setResponse("get", "/contact-info", { phone: "0850 000 00 00" });
  await renderApp("CardLoan");
});

async function submitCredentials() {
  await userEvent.paste(screen.getByLabelText("T.C. kimlik numarası"), "100 000 001 46");
  await userEvent.paste(screen.getByLabelText("Şifre"), PASSWORD);
  await userEvent.press(screen.getByRole("button", { name: "Giriş yap" }));
}

async function openCodeInput() {
  await submitCredentials();
  return screen.findByLabelText("SMS kodu");
}

test("reports a wrong checksum as soon as the eleventh digit is typed", async () => {
  await userEvent.type(screen.getByLabelText("T.C. kimlik numarası"), "10000000147");

  expect(await screen.findByText(/kimlik numarası geçerli değil/)).toBeOnTheScreen();
});

test("takes the code from a whole pasted SMS and opens Home", async () => {
  fireEvent.changeText(await openCodeInput(), "3 dakika geçerli kodunuz: 048271.");

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe("Home"));
  expect(api.listRequests("post", "/auth/verify")[0]?.body.code).toBe("048271");
});

test("answers the new challenge after a resend", async () => {
  api.setResponse("post", "/auth/resend", { ...CHALLENGE, challengeId: "second" });
  const codeInput = await openCodeInput();

  await userEvent.press(screen.getByRole("button", { name: "Yeni kod gönder" }));
  await screen.findByRole("button", { name: "Yeni kod gönder", busy: false });
  fireEvent.changeText(codeInput, "048271");

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedIn"));
  expect(api.listRequests("post", "/auth/verify")[0]?.body.challengeId).toBe("second");
});

test("asks for the password again when the challenge cannot be renewed", async () => {
  api.setProblem("post", "/auth/resend", { status: 422, code: "challenge_expired" });
  await openCodeInput();

  await userEvent.press(screen.getByRole("button", { name: "Yeni kod gönder" }));

  await screen.findByText(/Yeni kod için şifrenizi tekrar girin/);
  expect(screen.getByLabelText("Şifre")).toHaveDisplayValue("");
});

test.each(["password_expired", "customer_blocked"])(
  "%s offers a call to the contact centre",
  async (code) => {
    api.setProblem("post", "/auth/login", { status: 403, code, detail: "Bizi arayın." });

    await submitCredentials();

    expect(await screen.findByText("Bizi arayın.")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: /^Çağrı merkezini ara/ })).toBeOnTheScreen();
  },
);

test("a lockout at the code returns to the password with a countdown", async () => {
  api.setProblem("post", "/auth/verify", LOCKOUT);

  fireEvent.changeText(await openCodeInput(), "048271");

  expect(await screen.findByText(/Kalan süre:\s1\d:\d\d/)).toBeOnTheScreen();
});

test("the lockout of one ID does not block another", async () => {
  api.setProblem("post", "/auth/login", LOCKOUT);
  await submitCredentials();
  await screen.findByText("Hesabınız geçici olarak kilitlendi");

  await userEvent.paste(screen.getByLabelText("T.C. kimlik numarası"), "19090909018");

  expect(
    await screen.findByRole("button", { name: "Giriş yap", disabled: false }),
  ).toBeOnTheScreen();
});

test("a sign-in leaves no credential in a URL, a log or storage", async () => {
  fireEvent.changeText(await openCodeInput(), "048271");
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe("Home"));

  const requests = [
    ...api.listRequests("post", "/auth/login"),
    ...api.listRequests("post", "/auth/verify"),
  ];
  const traces = JSON.stringify([
    requests.map(({ url, query }) => [url, query]),
    jest.mocked(logWarning).mock.calls,
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  ]);
  expect(traces).not.toMatch(new RegExp(`${PASSWORD}|10000000146`));
});

test("opens the privacy notice before anything is entered", async () => {
  await userEvent.press(screen.getByRole("button", { name: "Aydınlatma Metni" }));

  expect(await screen.findByText("Kimlik ve banka bilgileriniz")).toBeOnTheScreen();
});

test("starts no session until a temporary password is replaced", async () => {
  const profile = buildProfile({ mustChangePassword: true });
  api.setResponse("post", "/auth/verify", { token: "token", profile });

  fireEvent.changeText(await openCodeInput(), "048271");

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
