import { screen, userEvent } from "@testing-library/react-native";

import { buildPolicy } from "../../../../test/builders/policy";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { updateSettings } from "../../../domain/settings/settingsStore";

let api: FakeApi;

beforeEach(async () => {
  api = createFakeApi();
  await signInFarmer();
});

test("tells a farmer without policies that they have none", async () => {
  api.setResponse("get", "/policies", []);
  updateSettings({ language: "en" });

  await renderApp("Insurance");

  expect(await screen.findByText("You have no policies with the bank")).toBeOnTheScreen();
});

test("lists a policy with its type, number, status and period", async () => {
  api.setResponse("get", "/policies", [buildPolicy()]);

  await renderApp("Insurance");

  expect(await screen.findByRole("button", { name: /Traktör Kaskosu/ })).toHaveTextContent(
    /Hayat dışı · TK-77305162.*Yürürlükte.*1 Mar 2020 – 1 Mar 2120/,
  );
});

test("totals only the premiums of policies in force", async () => {
  api.setResponse("get", "/policies", [
    buildPolicy({ premium: "100.10" }),
    buildPolicy({ premium: "200.20" }),
    buildPolicy({ status: "cancelled" }),
    buildPolicy({ startDate: "2119-03-01" }),
  ]);

  await renderApp("Insurance");

  expect(await screen.findByText("₺300,30")).toBeOnTheScreen();
});

test("a policy opens its detail", async () => {
  api.setResponse("get", "/policies", [buildPolicy()]);
  await renderApp("Insurance");

  await userEvent.press(await screen.findByText("Traktör Kaskosu"));

  expect(await screen.findByText("₺1.450.000,00")).toBeOnTheScreen();
});

test("the detail hides amounts while balances are masked", async () => {
  const policy = buildPolicy();
  api.setResponse("get", "/policies", [policy]);
  updateSettings({ areBalancesMasked: true });

  await renderApp("PolicyDetail", { policyId: policy.id });

  await screen.findByText("Harman Sigorta");
  expect(screen.queryByText(/₺/)).not.toBeOnTheScreen();
});

test("the detail says when the bank has removed the policy", async () => {
  api.setResponse("get", "/policies", []);

  await renderApp("PolicyDetail", { policyId: buildPolicy().id });

  expect(await screen.findByText("Poliçe bulunamadı")).toBeOnTheScreen();
});
