import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { playHaptic } from "../../utils/haptics";
import { Button, type ButtonProps } from "../Button";
import { ErrorBanner } from "../ErrorBanner";
import { ModalSheet } from "../ModalSheet";

interface SubmissionErrorSheetProps {
  title: string;
  error: Error;
  /** The next step, if not sending again: iOS cannot reopen a modal that is still closing. */
  action?: Pick<ButtonProps, "label" | "onPress">;
  onClose: () => void;
}

/** Says why a form was not sent, wherever the form is scrolled to. It is open while mounted. */
export function SubmissionErrorSheet({ title, error, action, onClose }: SubmissionErrorSheetProps) {
  const { t } = useTranslation();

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
