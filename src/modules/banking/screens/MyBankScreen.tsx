import { useTranslation } from "react-i18next";

import { useBankOverview } from "../../../domain/banking/useBankOverview";
import { useIsBankReachable } from "../../../domain/banking/useIsBankReachable";
import { AppBar } from "../../../shared/components/AppBar";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { Skeleton } from "../../../shared/components/Skeleton";
import { useRefreshAction } from "../../../shared/hooks/useRefreshAction";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { radii, sizes } from "../../../shared/styles/tokens";
import { getIstanbulDate } from "../../../shared/utils/dates";
import { ApplyForLoanButton } from "../../loans/components/ApplyForLoanButton";
import { DrawdownAttemptBanner } from "../../loans/components/DrawdownAttemptNotice";
import { HeroAmountSkeleton } from "../../loans/components/HeroAmountCard";
import { BankOverviewContent } from "../components/BankOverviewContent";

export function MyBankScreen() {
  const { t } = useTranslation();
  const { formatTime, formatTimestamp } = useFormatters();
  const query = useBankOverview();
  const refreshAction = useRefreshAction(query);
  const isBankReachable = useIsBankReachable(query);
  // Otherwise the content has the time of the last update and its own refresh action.
  const isCurrent = isBankReachable && query.isSuccess;
  const formatUpdateTime =
    getIstanbulDate(query.dataUpdatedAt) === getIstanbulDate() ? formatTime : formatTimestamp;

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <AppBar
          title={t("common.modules.banking")}
          subtitle={
            isCurrent
              ? t("common.lastUpdated", { time: formatUpdateTime(query.dataUpdatedAt) })
              : undefined
          }
          action={isCurrent ? refreshAction : undefined}
        />
      }
      footer={!query.isLoadingError && <ApplyForLoanButton isBankReachable={isBankReachable} />}
    >
      <DrawdownAttemptBanner />
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={sizes.touchTarget} radius={radii.control} />
            <HeroAmountSkeleton />
          </>
        }
      >
        {(overview) => (
          <BankOverviewContent overview={overview} isBankReachable={isBankReachable} />
        )}
      </QueryView>
    </Screen>
  );
}
