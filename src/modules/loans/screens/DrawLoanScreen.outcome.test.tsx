import { StackActions } from "@react-navigation/native";
import { act, cleanup, screen, waitFor } from "@testing-library/react-native";

import type { FakeApi } from "../../../../test/fakeApi";
import {
  createDrawLoanApi,
  DRAWDOWN,
  DRAWDOWNS_PATH,
  drawLoan,
  enterCode,
  pressButton,
  RESOLUTIONS_PATH,
} from "../../../../test/loans/drawLoan";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { failStorageMethod } from "../../../../test/storageFaults";
import { navigationRef } from "../../../app/navigation/navigationRef";
import { invalidateTopics } from "../../../domain/cache/queryClient";
import { signOut } from "../../../domain/session/sessionLifecycle";

const PENDING_TITLE = "İşleminizin sonucu bekleniyor";

let api: FakeApi;
let userId: string;

beforeEach(async () => {
  api = createDrawLoanApi();
  userId = (await signInFarmer()).id;
});

async function reopenAsFarmer(id: string) {
  cleanup();
  await signOut();
  await signInFarmer({ id });
  await renderApp("DrawLoan", { offerId: "offer-1" });
}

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
