import { useTranslation } from "react-i18next";

import { AppBar } from "../../../shared/components/AppBar";
import { StepGuard } from "../../../shared/components/form/StepGuard";

/** The app bar of one step. Without `onBack`, going back leaves the screen. */
export function DrawdownStepBar({
  stepNumber,
  onBack,
}: {
  stepNumber: number;
  onBack?: () => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <AppBar
        title={t("loans.draw.title")}
        subtitle={t("loans.draw.step", { number: stepNumber })}
      />
      {onBack && <StepGuard onStepBack={onBack} />}
    </>
  );
}
