import { useTranslation } from "react-i18next";

import { OnlineOnlyButton } from "../../../shared/components/form/OnlineOnlyButton";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

export function ApplyForLoanButton({ isBankReachable }: { isBankReachable: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <OnlineOnlyButton
      isBankReachable={isBankReachable}
      offlineReason={t("loans.connectionRequired")}
      icon="add"
      label={t("loans.apply")}
      onPress={() => navigation.navigate("LoanApplication")}
    />
  );
}
