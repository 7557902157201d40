import { useTranslation } from "react-i18next";

import type { IconName } from "../../../shared/components/Icon";
import { StateView } from "../../../shared/components/StateView";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

export function NoContentView({ icon, title }: { icon: IconName; title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateView
      icon={icon}
      tone="warning"
      title={title}
      message={t("usefulInfo.askUs")}
      action={{
        variant: "secondary",
        label: t("usefulInfo.contactUs"),
        onPress: () => navigation.navigate("Contact", { moduleId: "useful_info" }),
      }}
    />
  );
}
