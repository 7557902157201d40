import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { submitPasswordChange, type PasswordChange } from "../../services/auth/authApi";
import { startSession } from "../session/sessionLifecycle";
import { useSignInStore } from "./useSignIn";

export type PasswordMutation = UseMutationResult<unknown, Error, PasswordChange>;

export function useChangePassword(): PasswordMutation {
  return useMutation({
    mutationFn: (change: PasswordChange): Promise<unknown> => submitPasswordChange(change),
  });
}

/** Completes a first sign-in: the session starts only once the temporary password is replaced. */
export function useReplaceTemporaryPassword(): PasswordMutation {
  const token = useSignInStore((state) => state.restrictedToken);
  return useMutation({
    mutationFn: async (change: PasswordChange): Promise<unknown> =>
      startSession({ token, profile: await submitPasswordChange(change, token) }),
    onSuccess: () => useSignInStore.setState({ restrictedToken: "" }),
  });
}
