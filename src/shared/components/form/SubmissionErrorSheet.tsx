import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { isRefusal } from "../../utils/ApiError";
import { playHaptic } from "../../utils/haptics";
import { Button, type ButtonProps } from "../Button";
import { ErrorBanner } from "../ErrorBanner";
import { ModalSheet } from "../ModalSheet";

interface SubmissionErrorSheetProps {
  title: string;
  error: Error;
  /** The next step after a refusal that has one. */
  refusalAction?: Pick<ButtonProps, "label" | "onPress">;
  onRetry: () => void;
  onClose: () => void;
}

/** Says why a form was not sent, wherever the form is scrolled to. It is open while mounted. */
export function SubmissionErrorSheet({
  title,
  error,
  refusalAction,
  onRetry,
  onClose,
}: SubmissionErrorSheetProps) {
  const { t } = useTranslation();
  const action = isRefusal(error) ? refusalAction : { label: t("common.retry"), onPress: onRetry };

  useEffect(() => {
    Keyboard.dismiss();
    playHaptic("error");
  }, []);

  function runAction() {
    onClose();
    action?.onPress();
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <ErrorBanner error={error} />
      <Button
        variant={action ? "primary" : "secondary"}
        label={action?.label ?? t("common.close")}
        onPress={runAction}
      />
    </ModalSheet>
  );
}
