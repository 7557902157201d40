import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { PasswordMutation } from "../../../domain/auth/useChangePassword";
import { AppBar } from "../../../shared/components/AppBar";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { Screen } from "../../../shared/components/Screen";
import { showToast } from "../../../shared/utils/toast";
import { PasswordField } from "./PasswordField";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

interface PasswordChangeFormProps {
  variant: "temporary" | "permanent";
  mutation: PasswordMutation;
  onChanged: () => void;
}

export function PasswordChangeForm({ variant, mutation, onChanged }: PasswordChangeFormProps) {
  const { t } = useTranslation();
  const schema = z
    .object({
      currentPassword: z.string().min(1, t("auth.passwordRequired")),
      newPassword: z
        .string()
        .min(MIN_PASSWORD_LENGTH, t("auth.passwordChange.tooShort"))
        .max(MAX_PASSWORD_LENGTH, t("auth.passwordChange.tooLong")),
      confirmation: z.string(),
    })
    .refine((values) => values.confirmation === values.newPassword, {
      path: ["confirmation"],
      message: t("auth.passwordChange.mismatch"),
    });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: "", newPassword: "", confirmation: "" },
  });
  const inputs = [
    {
      name: "currentPassword",
      label: t(`auth.passwordChange.${variant}.current`),
      autoComplete: "current-password",
    },
    {
      name: "newPassword",
      label: t("auth.passwordChange.new"),
      hint: t("auth.passwordChange.hint"),
      autoComplete: "new-password",
    },
    {
      name: "confirmation",
      label: t("auth.passwordChange.confirmation"),
      autoComplete: "new-password",
    },
  ] as const;

  const submitForm = form.handleSubmit(({ currentPassword, newPassword }) =>
    mutation.mutate(
      { currentPassword, newPassword },
      {
        onSuccess() {
          showToast("success", t("auth.passwordChange.success"));
          onChanged();
        },
      },
    ),
  );

  return (
    <Screen
      header={<AppBar title={t(`auth.passwordChange.${variant}.title`)} />}
      footer={
        <>
          <ErrorBanner error={mutation.error} />
          <Button
            label={t("auth.passwordChange.submit")}
            isLoading={mutation.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Banner
        tone="info"
        icon="shield-checkmark"
        message={t(`auth.passwordChange.${variant}.message`)}
      />
      {inputs.map(({ name, ...inputProps }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <PasswordField
              {...inputProps}
              ref={field.ref}
              error={fieldState.error?.message}
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
    </Screen>
  );
}
