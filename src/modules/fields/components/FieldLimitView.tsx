import { useTranslation } from "react-i18next";

import { AppBar } from "../../../shared/components/AppBar";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

/** Replaces a screen that adds fields once the farmer has the maximum. */
export function FieldLimitView({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<AppBar navigationIcon="close" title={title} />}>
      <StateView
        icon="leaf"
        tone="warning"
        title={t("fields.limit.title")}
        message={t("fields.limit.message")}
        action={{
          label: t("fields.backToList"),
          onPress: () => navigation.popTo("Tabs", { screen: "Fields" }),
        }}
      />
    </Screen>
  );
}
