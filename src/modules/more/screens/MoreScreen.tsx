import { useTranslation } from "react-i18next";

import { useHasAccess } from "../../../domain/session/sessionStore";
import { GroupLabel } from "../../../shared/components/GroupLabel";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { Screen } from "../../../shared/components/Screen";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { SyncBanner } from "../../sync/components/SyncBanner";
import { CardLoanRow, InsuranceRow, ModuleRow } from "../components/ModuleRows";
import { MoreHero } from "../components/MoreHero";

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignedIn = useHasAccess("signedIn");
  const hasLocalData = useHasAccess("localData");

  return (
    <Screen hero={<MoreHero />}>
      <SyncBanner />
      <GroupLabel text={t("more.banking")} />
      <ListGroup>
        {isSignedIn ? <CardLoanRow /> : <ModuleRow moduleId="card_loan" />}
        <ModuleRow moduleId="banking" />
        {isSignedIn ? <InsuranceRow /> : <ModuleRow moduleId="insurance" />}
      </ListGroup>
      <GroupLabel text={t("more.support")} />
      <ListGroup>
        <ModuleRow moduleId="news" />
        <ModuleRow moduleId="useful_info" />
        <ModuleRow moduleId="contact" />
      </ListGroup>
      <ListGroup>
        <ListItem
          title={t("settings.title")}
          subtitle={t("more.descriptions.settings")}
          leading={<IconTile icon="settings" tone="neutral" />}
          onPress={() => navigation.navigate("Settings")}
        />
        {hasLocalData && (
          <ListItem
            title={t("sync.title")}
            subtitle={t("more.descriptions.sync")}
            leading={<IconTile icon="cloud-upload" tone="neutral" />}
            onPress={() => navigation.navigate("SyncStatus")}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
