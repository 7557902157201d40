import { act, screen, userEvent } from "@testing-library/react-native";

import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { navigationRef } from "../../../app/navigation/navigationRef";
import { expireSession } from "../../../domain/session/sessionLifecycle";
import { useSessionStore } from "../../../domain/session/sessionStore";

let api: FakeApi;
let userId: string;

beforeEach(async () => {
  api = createFakeApi();
  userId = (await signInFarmer()).id;
  await renderApp("ChangePassword");
  await userEvent.paste(screen.getByLabelText("Mevcut şifre"), "old-password");
});

async function submitNewPassword(password: string) {
  await userEvent.paste(screen.getByLabelText("Yeni şifre"), password);
  await userEvent.paste(screen.getByLabelText("Yeni şifre (tekrar)"), password);
  await userEvent.press(screen.getByRole("button", { name: "Şifreyi kaydet" }));
}

test("does not send an unchanged password", async () => {
  await submitNewPassword("old-password");

  expect(await screen.findByText("Yeni şifreniz eskisinden farklı olmalı.")).toBeOnTheScreen();
  expect(api.listRequests("post", "/auth/password")).toEqual([]);
});

test("shows a wrong current password in the form, not in a sheet", async () => {
  const problem = { status: 422, code: "wrong_password", detail: "Mevcut şifreniz hatalı." };
  api.setProblem("post", "/auth/password", problem);

  await submitNewPassword("new-password");

  expect(await screen.findByText(problem.detail)).toBeOnTheScreen();
  expect(screen.queryByText("Şifre kaydedilemedi")).toBeNull();
});

test("a lockout does not end the session", async () => {
  api.setProblem("post", "/auth/password", { status: 423, code: "account_locked" });

  await submitNewPassword("new-password");

  await screen.findByText("Şifre kaydedilemedi");
  expect(useSessionStore.getState().status).toBe("signedIn");
});

test("a typed password does not survive session expiry", async () => {
  await act(async () => expireSession());
  await act(() => signInFarmer({ id: userId }));
  await act(async () => navigationRef.goBack());

  expect(await screen.findByLabelText("Mevcut şifre")).toHaveDisplayValue("");
});
