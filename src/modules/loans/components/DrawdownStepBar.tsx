import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { AppBar } from "../../../shared/components/AppBar";
import { useAndroidBack } from "../../../shared/hooks/useAndroidBack";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

/** The app bar of one step. Without `onBack`, going back leaves the screen. */
export function DrawdownStepBar({
  stepNumber,
  onBack,
}: {
  stepNumber: number;
  onBack?: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasPreviousStep = onBack !== undefined;
  useAndroidBack(onBack);

  // The iOS back swipe would leave the screen instead of returning to the previous step.
  useEffect(() => {
    if (!hasPreviousStep) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasPreviousStep]);

  return (
    <AppBar
      title={t("loans.draw.title")}
      subtitle={t("loans.draw.step", { number: stepNumber })}
      onNavigate={onBack}
    />
  );
}
