import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  extractNationalId,
  formatNationalId,
  isValidNationalId,
  NATIONAL_ID_LENGTH,
} from "../../../domain/auth/nationalId";
import { useSignInStore, useSubmitCredentials } from "../../../domain/auth/useSignIn";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { TextField } from "../../../shared/components/form/TextField";
import { Icon } from "../../../shared/components/Icon";
import { useCountdown } from "../../../shared/hooks/useCountdown";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { hasErrorCode } from "../../../shared/utils/ApiError";
import { PasswordField } from "./PasswordField";

export function CredentialsForm({ onCodeSent }: { onCodeSent: () => void }) {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const submission = useSubmitCredentials();
  const schema = z.object({
    nationalId: z
      .string()
      .length(NATIONAL_ID_LENGTH, t("auth.nationalIdIncomplete"))
      .refine(isValidNationalId, t("auth.nationalIdInvalid")),
    password: z.string().min(1, t("auth.passwordRequired")),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { nationalId: "", password: "" },
  });
  const nationalId = useWatch({ control: form.control, name: "nationalId" });
  const lockedUntil = useSignInStore((state) =>
    state.nationalId === nationalId ? state.lockedUntil : 0,
  );
  const lockedSeconds = useCountdown(lockedUntil);

  const submitForm = form.handleSubmit((credentials) =>
    submission.mutate(credentials, {
      onSuccess() {
        form.resetField("password");
        onCodeSent();
      },
    }),
  );

  return (
    <>
      <Controller
        control={form.control}
        name="nationalId"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t("auth.nationalId")}
            error={fieldState.error?.message}
            value={formatNationalId(field.value)}
            onChangeText={(text) => {
              const digits = extractNationalId(text);
              field.onChange(digits);
              if (digits.length === NATIONAL_ID_LENGTH) void form.trigger("nationalId");
              else form.clearErrors("nationalId");
            }}
            inputMode="numeric"
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus("password")}
            leading={<Icon name="person-outline" color="primary" />}
          />
        )}
      />
      <Controller
        control={form.control}
        name="password"
        render={({ field, fieldState }) => (
          <PasswordField
            ref={field.ref}
            label={t("auth.password")}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      {lockedSeconds > 0 && (
        <Banner
          tone="warning"
          icon="lock-closed"
          title={t("auth.lockedTitle")}
          message={t("auth.lockedMessage", { time: formatCountdown(lockedSeconds) })}
        />
      )}
      {!hasErrorCode(submission.error, "account_locked") && (
        <ErrorBanner error={submission.error} />
      )}
      <Button
        label={t("common.signIn")}
        isLoading={submission.isPending}
        isDisabled={lockedSeconds > 0}
        onPress={submitForm}
      />
    </>
  );
}
