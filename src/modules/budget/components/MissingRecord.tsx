import { useTranslation } from "react-i18next";

import { AppBar } from "../../../shared/components/AppBar";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

/** The screen of a route whose entry or product no longer exists. */
export function MissingRecord() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<AppBar title={t("common.modules.budget")} />}>
      <StateView
        icon="trash"
        tone="neutral"
        title={t("budget.missing.title")}
        message={t("budget.missing.message")}
        action={{ variant: "secondary", label: t("common.close"), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
