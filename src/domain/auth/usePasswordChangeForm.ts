import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { submitPasswordChange, type PasswordChange } from "../../services/auth/authApi";
import { hasErrorCode } from "../../shared/utils/ApiError";
import { playHaptic } from "../../shared/utils/haptics";
import { startSession } from "../session/sessionLifecycle";
import { useSignInStore } from "./useSignIn";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export type PasswordKind = "temporary" | "permanent";

function createPasswordChangeSchema(t: TFunction) {
  return z
    .object({
      currentPassword: z.string().min(1, t("auth.passwordRequired")),
      newPassword: z
        .string()
        .min(MIN_PASSWORD_LENGTH, t("auth.passwordChange.tooShort"))
        .max(MAX_PASSWORD_LENGTH, t("auth.passwordChange.tooLong")),
      confirmation: z.string(),
    })
    .refine((values) => values.newPassword !== values.currentPassword, {
      path: ["newPassword"],
      message: t("auth.passwordChange.unchanged"),
    })
    .refine((values) => values.confirmation === values.newPassword, {
      path: ["confirmation"],
      message: t("auth.passwordChange.mismatch"),
    });
}

/** Completes a first sign-in: the session starts only once the temporary password is replaced. */
async function replaceTemporaryPassword(change: PasswordChange): Promise<void> {
  const token = useSignInStore.getState().restrictedToken;
  await startSession({ token, profile: await submitPasswordChange(change, token) });
  useSignInStore.setState({ restrictedToken: "" });
}

/** `kind` is that of the current password. The form has no draft: passwords are never stored. */
export function usePasswordChangeForm(kind: PasswordKind, onChanged: () => void) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createPasswordChangeSchema(t)),
    defaultValues: { currentPassword: "", newPassword: "", confirmation: "" },
  });
  const submission = useMutation({
    mutationFn: (change: PasswordChange): Promise<unknown> =>
      kind === "temporary" ? replaceTemporaryPassword(change) : submitPasswordChange(change),
  });

  function handleError(error: Error) {
    if (!hasErrorCode(error, "wrong_password")) return;
    playHaptic("error");
    form.setError("currentPassword", { message: error.detail }, { shouldFocus: true });
    submission.reset();
  }

  const submitForm = form.handleSubmit(
    ({ currentPassword, newPassword }) =>
      submission.mutate(
        { currentPassword, newPassword },
        { onSuccess: () => onChanged(), onError: handleError },
      ),
    () => playHaptic("error"),
  );

  return { form, submission, submitForm };
}
