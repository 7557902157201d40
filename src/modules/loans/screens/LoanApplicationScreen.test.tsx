import { onlineManager } from "@tanstack/react-query";
import { act, cleanup, screen, userEvent } from "@testing-library/react-native";

import { buildApplication, buildQuote } from "../../../../test/builders/banking";
import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";
import { signOut } from "../../../domain/session/sessionLifecycle";

let api: FakeApi;
let userId: string;

beforeEach(async () => {
  api = createFakeApi();
  api.setResponse("get", "/loan-quote", buildQuote());
  api.setResponse("get", "/loan-applications", { items: [buildApplication()], nextCursor: null });
  userId = (await signInFarmer()).id;
});

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

/** FlashList renders once more, a frame after its items appear. */
async function findInList(text: string) {
  await screen.findByText(text);
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  return screen.getByText(text);
}

async function fillApplication({ amount = "10.000", termMonths = "10" } = {}) {
  await renderApp("LoanApplication");
  await pressButton("Kredi amacı: Seçin");
  await userEvent.press(screen.getByRole("radio", { name: /Sulama sistemi/ }));
  await userEvent.press(screen.getByRole("radio", { name: "Hasatta" }));
  await userEvent.paste(screen.getByLabelText("Vade (3–60 ay)"), termMonths);
  await userEvent.paste(screen.getByLabelText("Tutar"), amount);
}

test("quotes the typed values with their BSMV", async () => {
  await fillApplication();

  expect(await screen.findByText("₺150,00")).toBeOnTheScreen();
  expect(api.listRequests("get", "/loan-quote").at(-1)?.query).toEqual({
    purpose: "irrigation",
    amount: "10000.00",
    termMonths: 10,
    repaymentPlan: "at_maturity",
  });
});

test.each([
  { amount: "4.999,99" },
  { amount: "5.000.000,01" },
  { termMonths: "2" },
  { termMonths: "120" },
])("does not submit %j", async (values) => {
  await fillApplication(values);

  await pressButton("Başvuruyu gönder");

  expect(await screen.findByText(/arasında olmalı\.$/)).toBeOnTheScreen();
  expect(api.listRequests("post", "/loan-applications")).toEqual([]);
});

test("a retry after a timeout and a new sign-in repeats the same request", async () => {
  api.simulateTimeout("post", "/loan-applications");
  await fillApplication();
  await pressButton("Başvuruyu gönder");
  await screen.findByText(/^Bağlantı kurulamadı/);
  cleanup();
  await signOut();
  await signInFarmer({ id: userId });

  api.setResponse("post", "/loan-applications", buildApplication());
  await renderApp("LoanApplication");
  await pressButton("Başvuruyu gönder");

  await findInList("Başvuru alındı");
  const [firstRequest, retry] = api.listRequests("post", "/loan-applications");
  expect(retry?.body).toEqual(firstRequest?.body);
});

test("a refusal is shown and keeps the form", async () => {
  api.setProblem("post", "/loan-applications", { status: 409, detail: "Açık başvurunuz var." });
  await fillApplication();

  await pressButton("Başvuruyu gönder");

  expect(await screen.findByText("Açık başvurunuz var.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Tutar")).toHaveDisplayValue("10.000");
});

test("the refusal of a second open application leads to the first", async () => {
  api.setProblem("post", "/loan-applications", { status: 409, code: "open_application_exists" });
  await fillApplication();
  await pressButton("Başvuruyu gönder");

  await pressButton("Başvurularımı gör");

  expect(await findInList("Başvuru alındı")).toBeOnTheScreen();
});

test("submitting without a purpose opens the purposes", async () => {
  await renderApp("LoanApplication");

  await pressButton("Başvuruyu gönder");

  expect(await screen.findByRole("radio", { name: /Sulama sistemi/ })).toBeOnTheScreen();
});

test("submitting is disabled offline, with the reason", async () => {
  onlineManager.setOnline(false);

  await renderApp("LoanApplication");

  expect(screen.getByRole("button", { name: "Başvuruyu gönder" })).toBeDisabled();
  expect(screen.getByText("Başvuru ve kullanım için bağlantı gerekir.")).toBeOnTheScreen();
});

describe("the status list", () => {
  test("cancels a submitted application after confirmation", async () => {
    await renderApp("LoanApplications");
    await findInList("Başvuru alındı");
    await pressButton("Başvuruyu iptal et");
    const cancelledApplication = buildApplication({ status: "cancelled" });
    api.setResponse("post", "/loan-applications/{application_id}/cancel", cancelledApplication);
    api.setResponse("get", "/loan-applications", {
      items: [cancelledApplication],
      nextCursor: null,
    });

    await pressButton("Evet, iptal et");

    expect(await findInList("İptal edildi")).toBeOnTheScreen();
  });

  test("offers no cancellation during the review", async () => {
    const items = [buildApplication({ status: "under_review" })];
    api.setResponse("get", "/loan-applications", { items, nextCursor: null });

    await renderApp("LoanApplications");

    await findInList("İnceleniyor");
    expect(screen.queryByRole("button", { name: "Başvuruyu iptal et" })).toBeNull();
  });
});
