import { create } from "zustand";

import type { Profile } from "../../services/auth/authApi";
import type { AccessLevel } from "../../shared/navigation/routeAccess";

export type { Profile };

/**
 * `expired` remembers the farmer so that signing in resumes their screen. `offline` is an expired
 * session whose local data the phone's screen lock has opened.
 */
export type SessionState =
  | { status: "guest"; profile: null }
  | { status: "signedIn" | "expired" | "offline"; profile: Profile };

export const useSessionStore = create<SessionState>(() => ({ status: "guest", profile: null }));

export function hasAccess({ status }: SessionState, level: AccessLevel): boolean {
  if (level === "public" || status === "signedIn") return true;
  return level === "localData" && status === "offline";
}

export function useHasAccess(level: AccessLevel): boolean {
  return useSessionStore((session) => hasAccess(session, level));
}

/** Returns the farmer of a guarded screen. */
export function useProfile(): Profile {
  const profile = useSessionStore((session) => session.profile);
  if (!profile) throw new Error("useProfile was called with session status=guest");
  return profile;
}
