import { useTranslation } from "react-i18next";

import { useHasAccess } from "../../../domain/session/sessionStore";
import { AppBar } from "../../../shared/components/AppBar";
import { Button } from "../../../shared/components/Button";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { CallCenterCard } from "../components/CallCenterCard";
import { TicketComposer } from "../components/TicketComposer";

export function ContactScreen({ navigation, route }: ScreenProps<"Contact">) {
  const { t } = useTranslation();
  const isSignedIn = useHasAccess("signedIn");
  if (isSignedIn) return <TicketComposer moduleId={route.params?.moduleId} />;

  return (
    <Screen
      header={<AppBar title={t("common.modules.contact")} />}
      footer={<Button label={t("common.signIn")} onPress={() => navigation.navigate("SignIn")} />}
    >
      <CallCenterCard />
      <StateView
        icon="chatbubble-ellipses"
        tone="tertiary"
        title={t("contact.guest.title")}
        message={t("contact.guest.message")}
      />
    </Screen>
  );
}
