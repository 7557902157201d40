import { useTranslation } from "react-i18next";

import { getLiabilityName, isOverdue } from "../../../domain/banking/liabilities";
import { useLiability } from "../../../domain/banking/useBankOverview";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AppBar } from "../../../shared/components/AppBar";
import { BalanceStatistics } from "../../../shared/components/BalanceStatistics";
import { Banner } from "../../../shared/components/Banner";
import { IconTile } from "../../../shared/components/IconTile";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { HeroAmountCard, HeroAmountSkeleton } from "../../loans/components/HeroAmountCard";
import { BalanceMaskButton } from "../components/BalanceMaskButton";
import { LiabilitySchedule } from "../components/LiabilitySchedule";

export function LiabilityDetailScreen({ navigation, route }: ScreenProps<"LiabilityDetail">) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatBalance = useFormatBalance();
  const query = useLiability(route.params.liabilityId);
  const name = query.data ? getLiabilityName(query.data, t) : undefined;

  return (
    <Screen
      onRefresh={query.refetch}
      header={<AppBar title={t("banking.liability.title")} subtitle={name} />}
    >
      <QueryView
        query={query}
        skeleton={<HeroAmountSkeleton />}
        empty={
          <StateView
            icon="checkmark-circle"
            title={t("banking.liability.closedTitle")}
            message={t("banking.liability.closedMessage")}
          />
        }
      >
        {(liability) => (
          <>
            <HeroAmountCard
              label={t("banking.liability.outstanding")}
              amount={formatBalance(liability.outstanding)}
              action={<BalanceMaskButton />}
            >
              <BalanceStatistics
                statistics={[
                  {
                    label: t("banking.liability.nextInstalment"),
                    value: formatBalance(liability.nextInstalment),
                  },
                  {
                    label: t("banking.liability.dueDate"),
                    value: formatDate(liability.nextDueDate, "medium"),
                  },
                ]}
              />
            </HeroAmountCard>
            {isOverdue(liability) && (
              <Banner
                tone="danger"
                icon="alert-circle"
                title={t("banking.liability.overdue")}
                message={t("banking.liability.overdueMessage")}
              />
            )}
            {liability.drawdownId ? (
              <LiabilitySchedule
                drawdownId={liability.drawdownId}
                nextDueDate={liability.nextDueDate}
              />
            ) : (
              <ListGroup>
                <KeyValueRow
                  label={t("banking.liability.principal")}
                  value={formatBalance(liability.principal)}
                />
                <ListItem
                  leading={<IconTile icon="calendar" tone="neutral" />}
                  title={t("banking.liability.noScheduleTitle")}
                  subtitle={t("banking.liability.noScheduleMessage")}
                  onPress={() => navigation.navigate("Contact", { moduleId: "banking" })}
                />
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
