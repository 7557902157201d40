import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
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
import { getTextInputProps } from "../../../shared/components/form/inputProps";
import { TextField } from "../../../shared/components/form/TextField";
import { Icon } from "../../../shared/components/Icon";
import { useCountdown } from "../../../shared/hooks/useCountdown";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { hasErrorCode } from "../../../shared/utils/ApiError";
import { playHaptic } from "../../../shared/utils/haptics";
import { CallCenterCard } from "../../contact/components/CallCenterCard";
import { PasswordField } from "./PasswordField";

// Refusals that only the contact centre can lift.
const CALL_CENTER_ERROR_CODES = ["password_expired", "customer_blocked"];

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
  const needsCallCenter = CALL_CENTER_ERROR_CODES.some((code) =>
    hasErrorCode(submission.error, code),
  );

  const submitForm = form.handleSubmit(
    (credentials) => {
      // The keyboard would cover a refusal.
      Keyboard.dismiss();
      submission.mutate(credentials, {
        onSuccess() {
          form.resetField("password");
          onCodeSent();
        },
        onError: () => playHaptic("error"),
      });
    },
    () => playHaptic("error"),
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
              // The iOS number pad has no "next" key.
              if (isValidNationalId(digits)) form.setFocus("password");
            }}
            inputMode="numeric"
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("password")}
            leading={<Icon name="person-outline" color="primary" />}
          />
        )}
      />
      <Controller
        control={form.control}
        name="password"
        render={(controller) => (
          <PasswordField
            {...getTextInputProps(controller)}
            label={t("auth.password")}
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
      {needsCallCenter && <CallCenterCard />}
      <Button
        label={t("common.signIn")}
        isLoading={submission.isPending}
        isDisabled={lockedSeconds > 0}
        onPress={submitForm}
      />
    </>
  );
}
