import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { create } from "zustand";

import {
  resendSignInCode,
  submitCredentials,
  submitSignInCode,
  type Credentials,
} from "../../services/auth/authApi";
import type { SmsChallenge } from "../../shared/components/form/SmsCodeForm";
import { hasErrorCode } from "../../shared/utils/ApiError";
import { startSession } from "../session/sessionLifecycle";
import { useSessionStore } from "../session/sessionStore";

interface SignInState {
  nationalId: string;
  challenge: SmsChallenge | null;
  /** The end of the lockout of `nationalId`, in epoch milliseconds. */
  lockedUntil: number;
  /** The token of a farmer with a temporary password. It only allows changing that password. */
  restrictedToken: string;
}

export type SignInOutcome = "started" | "resumed" | "locked" | "passwordChangeRequired";

/** The state shared by the sign-in screens. It is never stored. */
export const useSignInStore = create<SignInState>(() => ({
  nationalId: "",
  challenge: null,
  lockedUntil: 0,
  restrictedToken: "",
}));

/** Starts the countdown if `error` is a lockout, and returns whether it is. */
function recordLockout(error: unknown): boolean {
  if (!hasErrorCode(error, "account_locked")) return false;
  useSignInStore.setState({ lockedUntil: Date.now() + (error.retryAfterSeconds ?? 0) * 1000 });
  return true;
}

export function useSubmitCredentials(): UseMutationResult<void, Error, Credentials> {
  return useMutation({
    async mutationFn(credentials) {
      useSignInStore.setState({ nationalId: credentials.nationalId, lockedUntil: 0 });
      useSignInStore.setState({ challenge: await submitCredentials(credentials) });
    },
    onError: (error: Error) => recordLockout(error),
  });
}

export async function requestNewSignInCode(challengeId: string): Promise<void> {
  useSignInStore.setState({ challenge: await resendSignInCode(challengeId) });
}

export async function completeSignIn(challengeId: string, code: string): Promise<SignInOutcome> {
  try {
    const session = await submitSignInCode({ challengeId, code });
    useSignInStore.setState({ nationalId: "" });
    if (session.profile.mustChangePassword) {
      useSignInStore.setState({ restrictedToken: session.token });
      return "passwordChangeRequired";
    }
    const isSameFarmer = useSessionStore.getState().profile?.id === session.profile.id;
    await startSession(session);
    return isSameFarmer ? "resumed" : "started";
  } catch (error) {
    if (recordLockout(error)) return "locked";
    throw error;
  }
}
