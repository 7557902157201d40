import { useState, type PropsWithChildren } from "react";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCountdown } from "../../hooks/useCountdown";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import { useFormatters } from "../../i18n/useFormatters";
import { sizes, spacing } from "../../styles/tokens";
import { isRefusal } from "../../utils/ApiError";
import { getErrorMessage } from "../../utils/getErrorMessage";
import { playHaptic } from "../../utils/haptics";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Footnote } from "../Footnote";
import { IconTile } from "../IconTile";
import { CodeInput, SMS_CODE_LENGTH } from "./CodeInput";
import { FieldError } from "./FieldError";

export interface SmsChallenge {
  challengeId: string;
  maskedPhone: string;
  /** Epoch milliseconds from which a new code can be requested. */
  resendAt: number;
}

interface SmsCodeFormProps {
  challenge: SmsChallenge;
  submitLabel: string;
  /** Submits on the sixth digit. Leave it off where the code moves money. */
  submitsAutomatically?: boolean;
  isSubmitDisabled?: boolean;
  /** A rejection of either callback is shown below the code. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

export function SmsCodeForm({
  challenge,
  submitLabel,
  submitsAutomatically,
  isSubmitDisabled,
  onSubmit,
  onResend,
  children,
}: PropsWithChildren<SmsCodeFormProps>) {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  // In a short window, the full introduction would push the code under the keyboard.
  const isShortWindow = useIsShortWindow();
  const [code, setCode] = useState("");
  const [error, setError] = useState<unknown>(null);
  const [pendingAction, setPendingAction] = useState<"submit" | "resend" | null>(null);
  const resendSeconds = useCountdown(challenge.resendAt);

  async function runAction(action: "submit" | "resend", sendRequest: () => Promise<unknown>) {
    if (pendingAction) return;
    setPendingAction(action);
    setError(null);
    try {
      await sendRequest();
      if (action === "resend") setCode("");
    } catch (requestError) {
      playHaptic("error");
      setError(requestError);
      if (isRefusal(requestError)) setCode("");
    }
    setPendingAction(null);
  }

  function handleCodeChange(nextCode: string) {
    setCode(nextCode);
    setError(null);
    if (submitsAutomatically && nextCode.length === SMS_CODE_LENGTH) {
      void runAction("submit", () => onSubmit(nextCode));
    }
  }

  return (
    <>
      <View style={!isShortWindow && styles.introduction}>
        {!isShortWindow && <IconTile icon="mci:message-lock" size={64} />}
        <AppText role="heading" variant={isShortWindow ? "title2" : "title1"} align="center">
          {t("common.smsCode.title")}
        </AppText>
        <AppText color="textSecondary" align="center">
          <Trans
            i18nKey="common.smsCode.sent"
            values={{ phone: challenge.maskedPhone.replace(/ /g, "\u00a0") }}
            components={{ strong: <AppText weight="semibold" /> }}
          />
        </AppText>
      </View>
      {children}
      <CodeInput value={code} hasError={Boolean(error)} onChange={handleCodeChange} />
      <FieldError message={error ? getErrorMessage(error, t) : undefined} />
      {resendSeconds > 0 ? (
        <View style={styles.countdown}>
          <Footnote icon="time-outline">
            <Trans
              i18nKey="common.smsCode.resendIn"
              values={{ time: formatCountdown(resendSeconds) }}
              components={{ strong: <AppText variant="label" weight="bold" isTabular /> }}
            />
          </Footnote>
        </View>
      ) : (
        <Button
          variant="text"
          icon="refresh"
          label={t("common.smsCode.resend")}
          isLoading={pendingAction === "resend"}
          onPress={() => runAction("resend", onResend)}
        />
      )}
      <Button
        label={submitLabel}
        isDisabled={isSubmitDisabled || code.length < SMS_CODE_LENGTH}
        isLoading={pendingAction === "submit"}
        onPress={() => runAction("submit", () => onSubmit(code))}
      />
      <Footnote icon="shield-checkmark-outline">{t("common.smsCode.warning")}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  countdown: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
