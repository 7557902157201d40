import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import type { Profile, Session } from "../auth/authApi";
import { deviceStorage, getUserStorage } from "./storage";

const SESSION_SECRET = "session";
const PROFILE_KEY = "profile";
const LAST_ACTIVITY_KEY = "lastActivityTime";

/** The last farmer who signed in and has not signed out. `token` is null after expiry. */
interface StoredSession {
  profile: Profile;
  token: string | null;
  lastActivityTime: number;
}

export async function readStoredSession(): Promise<StoredSession | null> {
  const secret = await getDeviceAdapters().secureStore.getSecret(SESSION_SECRET);
  if (!secret) return null;
  const { userId, token } = JSON.parse(secret) as { userId: string; token: string | null };
  const profile = await getUserStorage(userId).readValue<Profile>(PROFILE_KEY);
  const lastActivityTime = (await deviceStorage.readValue<number>(LAST_ACTIVITY_KEY)) ?? 0;
  return profile && { profile, token, lastActivityTime };
}

export function writeStoredToken(userId: string, token: string | null): Promise<void> {
  return getDeviceAdapters().secureStore.setSecret(
    SESSION_SECRET,
    JSON.stringify({ userId, token }),
  );
}

export function writeStoredProfile(profile: Profile): Promise<void> {
  return getUserStorage(profile.id).writeValue(PROFILE_KEY, profile);
}

export async function writeStoredSession({ profile, token }: Session): Promise<void> {
  // The token goes first: if the profile cannot be written, no earlier farmer's session remains.
  await writeStoredToken(profile.id, token);
  await writeStoredProfile(profile);
}

export function writeLastActivityTime(time: number): Promise<void> {
  return deviceStorage.writeValue(LAST_ACTIVITY_KEY, time);
}

export async function deleteStoredSession(userId: string): Promise<void> {
  await getDeviceAdapters().secureStore.deleteSecret(SESSION_SECRET);
  await getUserStorage(userId).removeKeys([PROFILE_KEY]);
}
