import { useTranslation } from "react-i18next";

import { AppBar } from "../../../shared/components/AppBar";
import { useAndroidBack } from "../../../shared/hooks/useAndroidBack";

/** The app bar of one step. Without `onBack`, going back leaves the screen. */
export function DrawdownStepBar({
  stepNumber,
  onBack,
}: {
  stepNumber: number;
  onBack?: () => void;
}) {
  const { t } = useTranslation();
  useAndroidBack(onBack);
  return (
    <AppBar
      title={t("loans.draw.title")}
      subtitle={t("loans.draw.step", { number: stepNumber })}
      onNavigate={onBack}
    />
  );
}
