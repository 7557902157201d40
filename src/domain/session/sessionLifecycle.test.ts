import AsyncStorage from "@react-native-async-storage/async-storage";

import { createFakeApi, type FakeApi } from "../../../test/fakeApi";
import { signInFarmer } from "../../../test/renderApp";
import { requestApi } from "../../services/api/apiClient";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { emitUserActivity } from "../../shared/utils/userActivity";
import { queryClient } from "../cache/queryClient";
import { restoreSession, signOut } from "./sessionLifecycle";
import { useSessionStore, type Profile } from "./sessionStore";
import { watchIdleTimeout } from "./watchIdleTimeout";

const MINUTE_MS = 60_000;

let api: FakeApi;
let profile: Profile;
let stopWatching: () => void;

const getStatus = () => useSessionStore.getState().status;

async function restartApp(elapsedMs: number) {
  useSessionStore.setState({ status: "guest", profile: null });
  jest.setSystemTime(Date.now() + elapsedMs);
  await restoreSession();
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = createFakeApi();
  profile = await signInFarmer();
  stopWatching = watchIdleTimeout();
});

afterEach(() => stopWatching());

test("15 idle minutes expire the session without any response from the server", async () => {
  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

  expect(getStatus()).toBe("expired");
});

test("16 minutes of typing keep the session, with one activity call a minute", async () => {
  for (let keystroke = 0; keystroke < 32; keystroke += 1) {
    emitUserActivity();
    await jest.advanceTimersByTimeAsync(MINUTE_MS / 2);
  }

  expect(getStatus()).toBe("signedIn");
  expect(api.listRequests("post", "/auth/activity")).toHaveLength(16);
});

test("a touch after a long suspension does not revive the session", () => {
  jest.setSystemTime(Date.now() + 16 * MINUTE_MS);

  emitUserActivity();

  expect(getStatus()).toBe("expired");
});

test.each([
  [14, "signedIn"],
  [15, "expired"],
  [-60, "expired"],
])("a cold start %i minutes later has the status %s", async (minutes, expectedStatus) => {
  await restartApp(minutes * MINUTE_MS);

  expect(getStatus()).toBe(expectedStatus);
});

test("only a request that follows a touch counts as activity on the server", async () => {
  api.setResponse("get", "/card-loan", null);
  emitUserActivity();
  await requestApi("get", "/card-loan", {});
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  await requestApi("get", "/card-loan", {});

  const requests = api.listRequests("get", "/card-loan");
  expect(requests.map(({ headers }) => headers["X-Background-Request"])).toEqual([undefined, "1"]);
});

test("the first 401 expires the session", async () => {
  api.setProblem("get", "/card-loan", { status: 401 });

  await expect(requestApi("get", "/card-loan", {})).rejects.toMatchObject({ status: 401 });

  expect(getStatus()).toBe("expired");
});

test("the 401 page of a captive portal keeps the session", async () => {
  api.setProblem("get", "/card-loan", { status: 401, contentType: "text/html" });

  await expect(requestApi("get", "/card-loan", {})).rejects.toMatchObject({ status: null });

  expect(getStatus()).toBe("signedIn");
});

test("sign-out deletes the last shared receipt or export", async () => {
  await signOut();

  expect(getDeviceAdapters().sharing.deleteSharedFiles).toHaveBeenCalled();
});

test("a request error holds no token", async () => {
  const error = await requestApi("get", "/card-loan", {}).catch((reason: unknown) => reason);

  expect(JSON.stringify(error)).not.toContain("token-of");
});

test("sign-out revokes the session with its token", async () => {
  await signOut();

  const [request] = api.listRequests("post", "/auth/logout");
  expect(request?.headers.Authorization).toBe(`Bearer token-of-${profile.id}`);
});

test("sign-out without a network is still in force after a restart", async () => {
  await signOut();

  await restartApp(0);

  expect(getStatus()).toBe("guest");
});

test("sign-out deletes the stored banking cache", async () => {
  const listCacheKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes("/cache/"));
  await queryClient.fetchQuery({ queryKey: [profile.id, "banking"], queryFn: () => "65000.00" });
  await jest.advanceTimersByTimeAsync(10);
  expect(await listCacheKeys()).toHaveLength(1);

  await signOut();

  expect(await listCacheKeys()).toEqual([]);
});
