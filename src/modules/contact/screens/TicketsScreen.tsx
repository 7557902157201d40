import { useTranslation } from "react-i18next";

import { useTickets } from "../../../domain/contact/useTickets";
import { AppBar } from "../../../shared/components/AppBar";
import { PagedList } from "../../../shared/components/PagedList";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { TicketCard } from "../components/TicketCard";

export function TicketsScreen({ navigation }: ScreenProps<"Tickets">) {
  const { t } = useTranslation();
  const query = useTickets();

  return (
    <Screen isScrollable={false} header={<AppBar title={t("contact.tickets.title")} />}>
      <PagedList
        query={query}
        empty={
          <StateView
            icon="chatbubbles"
            tone="info"
            title={t("contact.tickets.emptyTitle")}
            message={t("contact.tickets.emptyMessage")}
            action={{ label: t("contact.form.title"), onPress: () => navigation.popTo("Contact") }}
          />
        }
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
      />
    </Screen>
  );
}
