import { onlineManager } from "@tanstack/react-query";
import { act, cleanup, screen, userEvent } from "@testing-library/react-native";

import {
  buildAccount,
  buildDrawdown,
  buildOffer,
  buildQuote,
} from "../../../../test/builders/banking";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { invalidateTopics } from "../../../domain/cache/queryClient";
import { signOut } from "../../../domain/session/sessionLifecycle";
import { getUserStorage } from "../../../services/storage/storage";
import { StorageError } from "../../../shared/utils/StorageError";

const DRAWDOWNS_PATH = "/offers/{offer_id}/drawdowns";
const CHALLENGES_PATH = "/offers/{offer_id}/drawdown-challenges";
const RESOLUTIONS_PATH = "/offers/{offer_id}/drawdown-resolutions";
const DRAWDOWN = buildDrawdown();
const PENDING_TITLE = "İşleminizin sonucu bekleniyor";

let api: FakeApi;
let userId: string;

beforeEach(async () => {
  api = createFakeApi();
  api.setResponse("get", "/accounts", [buildAccount()]);
  api.setResponse("get", "/liabilities", []);
  api.setResponse("get", "/offers", [buildOffer()]);
  api.setResponse("get", "/offers/{offer_id}/quote", buildQuote());
  api.setResponse("post", CHALLENGES_PATH, {
    challengeId: "challenge-1",
    maskedPhone: "0532 ••• •• 47",
    resendDelaySeconds: 60,
  });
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

async function enterCode(amount = "10.000") {
  await enterAmount(amount);
  await pressButton("Onayla ve SMS kodu iste");
  await userEvent.paste(await screen.findByLabelText("SMS kodu"), "123456");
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
  jest
    .spyOn(getUserStorage(userId), "writeValue")
    .mockRejectedValue(new StorageError("write", new Error("disk full")));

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
