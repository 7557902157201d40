import { act, screen, waitFor } from "@testing-library/react-native";

import { CARD_LOAN } from "../../../test/builders/cardLoan";
import { createFakeApi, type FakeApi } from "../../../test/fakeApi";
import { FakeWebSocket } from "../../../test/FakeWebSocket";
import { renderApp, signInFarmer } from "../../../test/renderApp";
import { signOut } from "../../domain/session/sessionLifecycle";

let api: FakeApi;
let socket: FakeWebSocket;

beforeEach(async () => {
  api = createFakeApi();
  api.setResponse("get", "/card-loan", null);
  await signInFarmer();
  await renderApp("CardLoan");
  await screen.findByText("Kart krediniz yok");
  api.setResponse("get", "/card-loan", CARD_LOAN);
  socket = FakeWebSocket.getLatest();
});

test("the token is a subprotocol, not part of the URL", () => {
  expect(socket).toMatchObject({
    url: "wss://api.invalid/live",
    protocols: ["cemre", expect.stringContaining("token-of-")],
  });
});

test("an event refreshes the screen of its topic", async () => {
  act(() => socket.emitTopic("card_loan"));

  expect(await screen.findByText("₺35.000,00")).toBeOnTheScreen();
});

test("a reconnection refreshes what changed while the socket was down", async () => {
  socket.close(1006);
  await waitFor(() => expect(FakeWebSocket.getLatest()).not.toBe(socket));

  act(() => FakeWebSocket.getLatest().emitTopic("subscribed"));

  expect(await screen.findByText("₺35.000,00")).toBeOnTheScreen();
});

test("a session that the server ends leads to Sign-in", async () => {
  act(() => socket.close(4401));

  expect(await screen.findByLabelText("T.C. kimlik numarası")).toBeOnTheScreen();
});

test("sign-out closes the farmer's socket", async () => {
  await act(signOut);

  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.getLatest().protocols).toEqual(["cemre"]);
});
