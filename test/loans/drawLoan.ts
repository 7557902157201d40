import { screen, userEvent } from "@testing-library/react-native";

import { buildAccount, buildDrawdown, buildOffer, buildQuote } from "../builders/banking";
import { createFakeApi, type FakeApi } from "../fakeApi";
import { renderApp } from "../renderApp";

export const DRAWDOWNS_PATH = "/offers/{offer_id}/drawdowns";
export const CHALLENGES_PATH = "/offers/{offer_id}/drawdown-challenges";
export const RESOLUTIONS_PATH = "/offers/{offer_id}/drawdown-resolutions";
export const DRAWDOWN = buildDrawdown();
export const CHALLENGE = {
  challengeId: "challenge-1",
  maskedPhone: "0532 ••• •• 47",
  resendDelaySeconds: 0,
};

export function createDrawLoanApi(): FakeApi {
  const api = createFakeApi();
  api.setResponse("get", "/accounts", [buildAccount()]);
  api.setResponse("get", "/liabilities", []);
  api.setResponse("get", "/offers", [buildOffer()]);
  api.setResponse("get", "/offers/{offer_id}/quote", buildQuote());
  api.setResponse("post", CHALLENGES_PATH, CHALLENGE);
  return api;
}

export async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function enterAmount(amount: string) {
  await renderApp("DrawLoan", { offerId: "offer-1" });
  await userEvent.paste(await screen.findByLabelText("Kullanılacak tutar"), amount);
  await pressButton("Devam et");
}

export async function pasteCode() {
  await userEvent.paste(await screen.findByLabelText("SMS kodu"), "123456");
}

export async function enterCode(amount = "10.000") {
  await enterAmount(amount);
  await pressButton("Onayla ve SMS kodu iste");
  await pasteCode();
}

export async function drawLoan(amount?: string) {
  await enterCode(amount);
  await pressButton("Krediyi kullan");
}
