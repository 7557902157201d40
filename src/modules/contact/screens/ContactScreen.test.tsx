import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createFakeApi, type FakeApi } from "../../../../test/fakeApi";
import { renderApp, signInFarmer } from "../../../../test/renderApp";

const TICKET = {
  id: "ticket-1",
  module: "budget",
  type: "request",
  message: "Bütçeye balya birimi ekleyin.",
  status: "open",
  reply: null,
  createdAt: "2027-05-13T06:40:00Z",
  answeredAt: null,
} as const;

let api: FakeApi;

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

async function sendMessage(message: string) {
  await signInFarmer();
  await renderApp("Contact");
  await pressButton(/^İlgili bölüm:/);
  await userEvent.press(screen.getByRole("radio", { name: "Bütçe" }));
  await userEvent.paste(screen.getByLabelText("Mesajınız"), message);
  await pressButton("Gönder");
}

function listRequestIds() {
  return api.listRequests("post", "/tickets").map(({ body }) => body.clientRequestId);
}

beforeEach(() => {
  api = createFakeApi();
  api.setResponse("get", "/contact-info", { phone: "0850 000 00 00" });
});

test("preselects the module that the farmer came from", async () => {
  await signInFarmer();

  await renderApp("Contact", { moduleId: "insurance" });

  expect(await screen.findByRole("button", { name: "İlgili bölüm: Sigorta" })).toBeOnTheScreen();
});

test("a guest can call the contact centre", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderApp("Contact");

  await pressButton("Çağrı merkezini ara: 0850 000 00 00");

  expect(openUrl).toHaveBeenCalledWith("tel:08500000000");
});

test.each([
  ["En az 10 karakter yazın.", "  Merhaba   "],
  ["En çok 2000 karakter yazabilirsiniz. Mesajınızı kısaltın.", "a".repeat(2001)],
])("a message outside the limits shows: %s", async (expectedError, message) => {
  await sendMessage(message);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(listRequestIds()).toEqual([]);
});

test("a sent message leaves an empty form", async () => {
  api.setResponse("post", "/tickets", TICKET);
  await sendMessage(TICKET.message);
  await screen.findByText("Mesajınız bize ulaştı");

  await pressButton("Geri");

  expect(await screen.findByLabelText("Mesajınız")).toHaveDisplayValue("");
});

describe("after a timeout", () => {
  beforeEach(async () => {
    await sendMessage(TICKET.message);
    await screen.findByText(/^Bağlantı kurulamadı/);
    await userEvent.press(screen.getByText("Kapat"));
    api.setResponse("post", "/tickets", TICKET);
  });

  test("the restored draft is resent with the same request id", async () => {
    screen.unmount();
    await renderApp("Contact");

    await pressButton("Gönder");

    await screen.findByText("Mesajınız bize ulaştı");
    const [firstId, secondId] = listRequestIds();
    expect(secondId).toBe(firstId);
  });

  test("the retry repeats the request id", async () => {
    await pressButton("Gönder");

    await screen.findByText("Mesajınız bize ulaştı");
    const [firstId, secondId] = listRequestIds();
    expect(secondId).toBe(firstId);
  });

  test("an edited message is sent with a new request id", async () => {
    await userEvent.type(screen.getByLabelText("Mesajınız"), "!");

    await pressButton("Gönder");

    await screen.findByText("Mesajınız bize ulaştı");
    expect(new Set(listRequestIds()).size).toBe(2);
  });
});
