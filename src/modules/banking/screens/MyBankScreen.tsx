import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useBankOverview } from "../../../domain/banking/useBankOverview";
import { useIsBankReachable } from "../../../domain/banking/useIsBankReachable";
import { useDrawdownAttempt } from "../../../domain/loans/useDrawdownAttempt";
import { AppBar } from "../../../shared/components/AppBar";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { Skeleton } from "../../../shared/components/Skeleton";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { radii, sizes } from "../../../shared/styles/tokens";
import { getIstanbulDate } from "../../../shared/utils/dates";
import { DrawdownAttemptNotice } from "../../loans/components/DrawdownAttemptNotice";
import { HeroAmountSkeleton } from "../../loans/components/HeroAmountCard";
import { OnlineOnlyButton } from "../../loans/components/OnlineOnlyButton";
import { AssetsSection } from "../components/AssetsSection";
import { LiabilitiesSection } from "../components/LiabilitiesSection";
import { LoansSection } from "../components/LoansSection";

const TABS = ["assets", "liabilities"] as const;

export function MyBankScreen({ navigation }: ScreenProps<"MyBank">) {
  const { t } = useTranslation();
  const { formatTime, formatTimestamp } = useFormatters();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>("assets");
  const query = useBankOverview();
  const attempt = useDrawdownAttempt().data;
  const isBankReachable = useIsBankReachable(query);
  // Otherwise the content has the time of the last update and its own refresh action.
  const isCurrent = isBankReachable && query.isSuccess;
  const formatUpdateTime =
    getIstanbulDate(query.dataUpdatedAt) === getIstanbulDate() ? formatTime : formatTimestamp;
  const refreshAction = {
    icon: "refresh",
    label: t("common.refresh"),
    isLoading: query.isRefetching,
    onPress: query.refetch,
  } as const;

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
      footer={
        <OnlineOnlyButton
          isBankReachable={isBankReachable}
          icon="add"
          label={t("loans.apply")}
          onPress={() => navigation.navigate("LoanApplication")}
        />
      }
    >
      {attempt && <DrawdownAttemptNotice attempt={attempt} layout="banner" />}
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={sizes.touchTarget} radius={radii.control} />
            <HeroAmountSkeleton />
          </>
        }
      >
        {({ accounts, liabilities, readyOffers }) => (
          <>
            <SegmentedControl
              accessibilityLabel={t("banking.tabsLabel")}
              options={TABS.map((tab) => ({ value: tab, label: t(`banking.${tab}`) }))}
              value={selectedTab}
              onChange={setSelectedTab}
            />
            {selectedTab === "assets" ? (
              <AssetsSection accounts={accounts} />
            ) : (
              <LiabilitiesSection liabilities={liabilities} />
            )}
            <LoansSection readyOffers={readyOffers} isBankReachable={isBankReachable} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
