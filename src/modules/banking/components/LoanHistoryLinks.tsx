import { useTranslation } from "react-i18next";

import { isApplicationOpen, useApplications } from "../../../domain/loans/useApplications";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

export function LoanHistoryLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openApplicationCount = useApplications().data?.filter(isApplicationOpen).length;

  return (
    <ListGroup>
      <ListItem
        leading={<IconTile icon="document-text" tone="tertiary" />}
        title={t("loans.applications.title")}
        subtitle={
          openApplicationCount
            ? t("banking.openApplicationCount", { count: openApplicationCount })
            : t("banking.applicationsHint")
        }
        onPress={() => navigation.navigate("LoanApplications")}
      />
      <ListItem
        leading={<IconTile icon="receipt" tone="info" />}
        title={t("loans.drawdowns.title")}
        subtitle={t("banking.drawdownsHint")}
        onPress={() => navigation.navigate("Drawdowns")}
      />
    </ListGroup>
  );
}
