import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  usePasswordChangeForm,
  type PasswordKind,
} from "../../../domain/auth/usePasswordChangeForm";
import { AppBar } from "../../../shared/components/AppBar";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { getTextInputProps } from "../../../shared/components/form/inputProps";
import { SubmissionErrorSheet } from "../../../shared/components/form/SubmissionErrorSheet";
import { Screen } from "../../../shared/components/Screen";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { hasErrorCode } from "../../../shared/utils/ApiError";
import { showToast } from "../../../shared/utils/toast";
import { PasswordField } from "./PasswordField";

interface PasswordChangeFormProps {
  kind: PasswordKind;
  onChanged: () => void;
}

export function PasswordChangeForm({ kind, onChanged }: PasswordChangeFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, submission, submitForm } = usePasswordChangeForm(kind, () => {
    showToast("success", t("auth.passwordChange.success"));
    onChanged();
  });
  const signInAction = { label: t("common.signIn"), onPress: () => navigation.popTo("SignIn") };
  const inputs = [
    {
      name: "currentPassword",
      label: t(`auth.passwordChange.${kind}.current`),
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

  return (
    <Screen
      header={<AppBar title={t(`auth.passwordChange.${kind}.title`)} />}
      footer={
        <Button
          label={t("auth.passwordChange.submit")}
          isLoading={submission.isPending}
          onPress={submitForm}
        />
      }
    >
      <Banner
        tone="info"
        icon="shield-checkmark"
        message={t(`auth.passwordChange.${kind}.message`)}
      />
      {inputs.map(({ name, ...inputProps }, index) => {
        const nextName = inputs[index + 1]?.name;
        return (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={(controller) => (
              <PasswordField
                {...inputProps}
                {...getTextInputProps(controller)}
                enterKeyHint={nextName ? "next" : "done"}
                submitBehavior={nextName ? "submit" : "blurAndSubmit"}
                onSubmitEditing={() => nextName && form.setFocus(nextName)}
              />
            )}
          />
        );
      })}
      {submission.error && (
        <SubmissionErrorSheet
          title={t("auth.passwordChange.notSaved")}
          error={submission.error}
          action={hasErrorCode(submission.error, "invalid_session") ? signInAction : undefined}
          onClose={submission.reset}
        />
      )}
    </Screen>
  );
}
