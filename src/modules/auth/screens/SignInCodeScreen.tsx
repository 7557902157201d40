import { useTranslation } from "react-i18next";

import { useLeaveSignIn } from "../../../domain/auth/useLeaveSignIn";
import {
  completeSignIn,
  requestNewSignInCode,
  useSignInStore,
} from "../../../domain/auth/useSignIn";
import { AppBar } from "../../../shared/components/AppBar";
import { SmsCodeForm } from "../../../shared/components/form/SmsCodeForm";
import { Screen } from "../../../shared/components/Screen";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { hasErrorCode } from "../../../shared/utils/ApiError";
import { showToast } from "../../../shared/utils/toast";

export function SignInCodeScreen({ navigation }: ScreenProps<"SignInCode">) {
  const { t } = useTranslation();
  const { goToHome, returnToPreviousScreen } = useLeaveSignIn();
  const challenge = useSignInStore((state) => state.challenge);

  async function submitCode(challengeId: string, code: string) {
    switch (await completeSignIn(challengeId, code)) {
      case "started":
        return goToHome();
      case "resumed":
        return returnToPreviousScreen();
      case "locked":
        return navigation.goBack();
      case "passwordChangeRequired":
        return navigation.replace("TemporaryPassword");
    }
  }

  async function resendCode(challengeId: string) {
    try {
      await requestNewSignInCode(challengeId);
    } catch (error) {
      // The server renews neither a used challenge nor an old one: only the password starts another.
      if (!hasErrorCode(error, "challenge_expired")) throw error;
      showToast("error", t("auth.challengeEnded"));
      navigation.goBack();
    }
  }

  return (
    <Screen header={<AppBar title={t("auth.verificationTitle")} />}>
      {challenge && (
        <SmsCodeForm
          challenge={challenge}
          submitLabel={t("auth.verify")}
          submitsAutomatically
          onSubmit={(code) => submitCode(challenge.challengeId, code)}
          onResend={() => resendCode(challenge.challengeId)}
        />
      )}
    </Screen>
  );
}
