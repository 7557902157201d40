import { StackActions } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { act, screen, userEvent } from "@testing-library/react-native";

import { buildAccount } from "../../../../test/builders/banking";
import type { FakeApi } from "../../../../test/fakeApi";
import {
  CHALLENGE,
  CHALLENGES_PATH,
  createDrawLoanApi,
  DRAWDOWN,
  DRAWDOWNS_PATH,
  drawLoan,
  enterAmount,
  enterCode,
  pasteCode,
  pressButton,
} from "../../../../test/loans/drawLoan";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { navigationRef } from "../../../app/navigation/navigationRef";
import { expireSession } from "../../../domain/session/sessionLifecycle";
import { useSessionStore } from "../../../domain/session/sessionStore";

let api: FakeApi;
let userId: string;

beforeEach(async () => {
  api = createDrawLoanApi();
  userId = (await signInFarmer()).id;
});

test("shows the schedule before any SMS is sent", async () => {
  await enterAmount("10.000");

  expect(await screen.findByText("Ödeme planı")).toBeOnTheScreen();
  expect(api.listRequests("post", CHALLENGES_PATH)).toEqual([]);
});

test("repeats the amount as it was read before asking for a code", async () => {
  await enterAmount("10000.5");

  expect(await screen.findByText("₺10.000,50")).toBeOnTheScreen();
});

test("says why no code was sent", async () => {
  api.setProblem("post", CHALLENGES_PATH, { status: 429, detail: "Çok fazla kod istediniz." });
  await enterAmount("10.000");

  await pressButton("Onayla ve SMS kodu iste");

  expect(await screen.findByText("Çok fazla kod istediniz.")).toBeOnTheScreen();
});

test("a changed amount gets a code of its own", async () => {
  await enterCode("1.000");
  await pressButton("Geri");
  await pressButton("Geri");

  await userEvent.paste(screen.getByLabelText("Kullanılacak tutar"), "20.000");
  await pressButton("Devam et");
  await pressButton("Onayla ve SMS kodu iste");

  await screen.findByLabelText("SMS kodu");
  const amounts = api.listRequests("post", CHALLENGES_PATH).map(({ body }) => body.amount);
  expect(amounts).toEqual(["1000.00", "20000.00"]);
});

test("answers the new challenge after a resend", async () => {
  api.setResponse("post", DRAWDOWNS_PATH, DRAWDOWN);
  await enterCode();
  api.setResponse("post", CHALLENGES_PATH, { ...CHALLENGE, challengeId: "challenge-2" });
  await pressButton("Yeni kod gönder");
  await screen.findByDisplayValue("");

  await pasteCode();
  await pressButton("Krediyi kullan");

  await screen.findByText(DRAWDOWN.reference);
  expect(api.listRequests("post", DRAWDOWNS_PATH)[0]?.body.challengeId).toBe("challenge-2");
});

test("session expiry keeps the amount and drops the code", async () => {
  await enterCode();

  await act(async () => expireSession());
  await act(() => signInFarmer({ id: userId }));
  await act(async () => navigationRef.goBack());

  expect(await screen.findByLabelText("Kullanılacak tutar")).toHaveDisplayValue("10.000");
  expect(screen.queryByLabelText("SMS kodu")).toBeNull();
});

test("a drawdown lockout keeps the farmer signed in", async () => {
  const lockout = { status: 423, code: "account_locked", detail: "İşlem kilitlendi." };
  api.setProblem("post", DRAWDOWNS_PATH, lockout);

  await drawLoan();

  await screen.findByText(lockout.detail);
  expect(useSessionStore.getState().status).toBe("signedIn");
});

test("sends a Turkish amount as an exact decimal string", async () => {
  api.setResponse("post", DRAWDOWNS_PATH, DRAWDOWN);

  await drawLoan("10.000,50");

  await screen.findByText(DRAWDOWN.reference);
  expect(api.listRequests("post", DRAWDOWNS_PATH).map(({ body }) => body)).toEqual([
    {
      clientRequestId: expect.any(String),
      amount: "10000.50",
      accountId: "account-1",
      challengeId: "challenge-1",
      code: "123456",
    },
  ]);
});

test("accepts the right code after a wrong one", async () => {
  api.setProblem("post", DRAWDOWNS_PATH, {
    status: 422,
    code: "invalid_code",
    detail: "Kod hatalı.",
  });
  await drawLoan();
  await screen.findByText("Kod hatalı.");

  api.setResponse("post", DRAWDOWNS_PATH, DRAWDOWN);
  await userEvent.paste(screen.getByLabelText("SMS kodu"), "654321");
  await pressButton("Krediyi kullan");

  expect(await screen.findByText(DRAWDOWN.reference)).toBeOnTheScreen();
});

test("a swipe back from the schedule returns to the amount", async () => {
  await enterAmount("10.000");
  await screen.findByRole("button", { name: "Onayla ve SMS kodu iste" });

  await act(async () => navigationRef.dispatch(StackActions.pop()));

  expect(await screen.findByLabelText("Kullanılacak tutar")).toHaveDisplayValue("10.000");
});

test("disables drawing when the phone goes offline at the code", async () => {
  await enterCode();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole("button", { name: "Krediyi kullan" })).toBeDisabled();
});

test("asks for a lira deposit account when the farmer has none", async () => {
  api.setResponse("get", "/accounts", [buildAccount({ acceptsDrawdowns: false })]);

  await renderApp("DrawLoan", { offerId: "offer-1" });

  expect(await screen.findByText("Türk lirası mevduat hesabı gerekli")).toBeOnTheScreen();
});
