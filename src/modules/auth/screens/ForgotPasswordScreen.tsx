import { useTranslation } from "react-i18next";

import { AppBar } from "../../../shared/components/AppBar";
import { Footnote } from "../../../shared/components/Footnote";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import { CallCenterCard } from "../../contact/components/CallCenterCard";

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<AppBar title={t("auth.forgotPassword")} />}>
      <StateView
        icon="key"
        tone="warning"
        title={t("auth.passwordHelp.title")}
        message={t("auth.passwordHelp.message")}
      />
      <CallCenterCard />
      <Footnote icon="shield-checkmark-outline">{t("auth.passwordHelp.warning")}</Footnote>
    </Screen>
  );
}
