import { StackActions } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { act, cleanup, screen, userEvent, waitFor } from "@testing-library/react-native";

import {
  buildAccount,
  buildDrawdown,
  buildOffer,
  buildQuote,
} from "../../../../test/builders/banking";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { failStorageMethod } from "../../../../test/storageFaults";
import { navigationRef } from "../../../app/navigation/navigationRef";
import { invalidateTopics } from "../../../domain/cache/queryClient";
import { expireSession, signOut } from "../../../domain/session/sessionLifecycle";
import { useSessionStore } from "../../../domain/session/sessionStore";

const DRAWDOWNS_PATH = "/offers/{offer_id}/drawdowns";
const CHALLENGES_PATH = "/offers/{offer_id}/drawdown-challenges";
const RESOLUTIONS_PATH = "/offers/{offer_id}/drawdown-resolutions";
const DRAWDOWN = buildDrawdown();
const CHALLENGE = {
  challengeId: "challenge-1",
  maskedPhone: "0532 ••• •• 47",
  resendDelaySeconds: 0,
};
const PENDING_TITLE = "İşleminizin sonucu bekleniyor";

let api: FakeApi;
let userId: string;

beforeEach(async () => {
  api = createFakeApi();
  api.setResponse("get", "/accounts", [buildAccount()]);
  api.setResponse("get", "/liabilities", []);
  api.setResponse("get", "/offers", [buildOffer()]);
  api.setResponse("get", "/offers/{offer_id}/quote", buildQuote());
  api.setResponse("post", CHALLENGES_PATH, CHALLENGE);
  userId = (await signInFarmer()).id;
});

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

async function enterAmount(amount: string) {
  await renderApp("DrawLoan", { offerId: "offer-1" });
  await userEvent.paste(await screen.findByLabelText("Kullanılacak tutar"), amount);
  await pressButton("Devam et");
}

async function pasteCode() {
  await userEvent.paste(await screen.findByLabelText("SMS kodu"), "123456");
}

async function enterCode(amount = "10.000") {
  await enterAmount(amount);
  await pressButton("Onayla ve SMS kodu iste");
  await pasteCode();
}

async function drawLoan(amount?: string) {
  await enterCode(amount);
  await pressButton("Krediyi kullan");
}

async function reopenAsFarmer(id: string) {
  cleanup();
  await signOut();
  await signInFarmer({ id });
  await renderApp("DrawLoan", { offerId: "offer-1" });
}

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

test.each([502, 408])("resolves a proxy's %i by the request's id", async (status) => {
  api.setProblem("post", DRAWDOWNS_PATH, { status });
  api.setResponse("post", RESOLUTIONS_PATH, { status: "completed", drawdown: DRAWDOWN });
  await drawLoan();

  await pressButton("Dekontu gör");

  expect(await screen.findByText(DRAWDOWN.reference)).toBeOnTheScreen();
  expect(api.listRequests("post", RESOLUTIONS_PATH)[0]?.body).toEqual({
    clientRequestId: api.listRequests("post", DRAWDOWNS_PATH)[0]?.body.clientRequestId,
    challengeId: "challenge-1",
  });
});

test("resolves a request that got a 401 on Home, after the next sign-in", async () => {
  api.setProblem("post", DRAWDOWNS_PATH, { status: 401, code: "invalid_session" });
  await drawLoan();
  await screen.findByLabelText("Şifre");
  cleanup();
  api.setResponse("post", RESOLUTIONS_PATH, { status: "completed", drawdown: DRAWDOWN });

  await signInFarmer({ id: userId });
  await renderApp("Tabs");

  expect(await screen.findByText("₺10.000,00 hesabınıza geçti.")).toBeOnTheScreen();
});

test("a drawdown that completes after the farmer left is reported on Home", async () => {
  let deliverResponse = () => {};
  api.setResponse(
    "post",
    DRAWDOWNS_PATH,
    () => new Promise((resolve) => (deliverResponse = () => resolve(DRAWDOWN))),
  );
  await drawLoan();
  await waitFor(() => expect(api.listRequests("post", DRAWDOWNS_PATH)).toHaveLength(1));
  await act(async () => navigationRef.dispatch(StackActions.popToTop()));

  await act(async () => deliverResponse());

  expect(await screen.findByText("₺10.000,00 hesabınıza geçti.")).toBeOnTheScreen();
});

test("a swipe back from the schedule returns to the amount", async () => {
  await enterAmount("10.000");
  await screen.findByRole("button", { name: "Onayla ve SMS kodu iste" });

  await act(async () => navigationRef.dispatch(StackActions.pop()));

  expect(await screen.findByLabelText("Kullanılacak tutar")).toHaveDisplayValue("10.000");
});

test("offers the form again once the result has been shown", async () => {
  api.setResponse("post", DRAWDOWNS_PATH, DRAWDOWN);
  await drawLoan();
  await screen.findByText(DRAWDOWN.reference);

  await reopenAsFarmer(userId);

  expect(await screen.findByLabelText("Kullanılacak tutar")).toHaveDisplayValue("");
});

test("offers no second drawdown while an outcome is unknown, even after a new sign-in", async () => {
  api.simulateTimeout("post", DRAWDOWNS_PATH);
  await drawLoan();
  await screen.findByText(PENDING_TITLE);

  await reopenAsFarmer(userId);

  expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Kullanılacak tutar")).toBeNull();
});

test("does not show one farmer's pending request to the next", async () => {
  api.simulateTimeout("post", DRAWDOWNS_PATH);
  await drawLoan();
  await screen.findByText(PENDING_TITLE);

  await reopenAsFarmer("another-farmer");

  expect(await screen.findByLabelText("Kullanılacak tutar")).toHaveDisplayValue("");
});

test("restores the typed amount after a request resolves as failed", async () => {
  api.simulateTimeout("post", DRAWDOWNS_PATH);
  api.setResponse("post", RESOLUTIONS_PATH, { status: "failed", drawdown: null });
  await drawLoan();

  await pressButton("Anladım");

  expect(await screen.findByLabelText("Kullanılacak tutar")).toHaveDisplayValue("10.000");
});

test("a refetch does not resolve a request that is still in flight", async () => {
  api.setResponse("post", DRAWDOWNS_PATH, async () => {
    void invalidateTopics(["banking"]);
    await new Promise((resolve) => setImmediate(resolve));
    return DRAWDOWN;
  });

  await drawLoan();

  await screen.findByText(DRAWDOWN.reference);
  expect(api.listRequests("post", RESOLUTIONS_PATH)).toEqual([]);
});

test("sends nothing when the request cannot be stored first", async () => {
  await enterCode();
  failStorageMethod("multiSet");

  await pressButton("Krediyi kullan");

  expect(await screen.findByText(/^Telefona kaydedilemedi/)).toBeOnTheScreen();
  expect(api.listRequests("post", DRAWDOWNS_PATH)).toEqual([]);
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
