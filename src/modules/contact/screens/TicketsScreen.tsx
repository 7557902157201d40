import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTickets } from "../../../domain/contact/useTickets";
import { AppBar } from "../../../shared/components/AppBar";
import { PullToRefresh } from "../../../shared/components/PullToRefresh";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { ListSkeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { spacing } from "../../../shared/styles/tokens";
import { TicketCard } from "../components/TicketCard";

export function TicketsScreen({ navigation }: ScreenProps<"Tickets">) {
  const { t } = useTranslation();
  const query = useTickets();
  const hasTickets = Boolean(query.data?.length);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Screen isScrollable={!hasTickets} header={<AppBar title={t("contact.tickets.title")} />}>
      <View style={hasTickets ? styles.list : styles.state}>
        <QueryView
          query={query}
          skeleton={
            <>
              <ListSkeleton rowCount={2} />
              <ListSkeleton rowCount={2} />
            </>
          }
          empty={
            <StateView
              icon="chatbubbles"
              tone="info"
              title={t("contact.tickets.emptyTitle")}
              message={t("contact.tickets.emptyMessage")}
              action={{
                label: t("contact.form.title"),
                onPress: () => navigation.popTo("Contact"),
              }}
            />
          }
        >
          {(tickets) => (
            <FlashList
              tabIndex={0}
              data={tickets}
              keyExtractor={(ticket) => ticket.id}
              renderItem={({ item }) => <TicketCard ticket={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={<PullToRefresh onRefresh={query.refetch} />}
              showsVerticalScrollIndicator={false}
              onEndReached={loadNextPage}
              ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
            />
          )}
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  state: { flexGrow: 1 },
});
