import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { BankOverview } from "../../../domain/banking/useBankOverview";
import { Crossfade } from "../../../shared/components/Crossfade";
import { SegmentedControl } from "../../../shared/components/SegmentedControl";
import { spacing } from "../../../shared/styles/tokens";
import { AssetsSection } from "./AssetsSection";
import { LiabilitiesSection } from "./LiabilitiesSection";
import { LoanHistoryLinks } from "./LoanHistoryLinks";
import { ReadyLoansSection } from "./ReadyLoansSection";

const TABS = ["assets", "liabilities"] as const;

interface BankOverviewContentProps {
  overview: BankOverview;
  isBankReachable: boolean;
}

export function BankOverviewContent({ overview, isBankReachable }: BankOverviewContentProps) {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>("assets");
  const { accounts, liabilities, readyOffers } = overview;
  // A ready loan comes first, so that no number of accounts pushes it out of the first view.
  const hasReadyLoans = readyOffers.length > 0;
  const readyLoans = (
    <ReadyLoansSection readyOffers={readyOffers} isBankReachable={isBankReachable} />
  );

  return (
    <>
      {hasReadyLoans && readyLoans}
      <SegmentedControl
        accessibilityLabel={t("banking.tabsLabel")}
        options={TABS.map((tab) => ({ value: tab, label: t(`banking.${tab}`) }))}
        value={selectedTab}
        onChange={setSelectedTab}
      />
      <Crossfade contentKey={selectedTab} style={styles.tab}>
        {selectedTab === "assets" ? (
          <AssetsSection accounts={accounts} />
        ) : (
          <LiabilitiesSection liabilities={liabilities} />
        )}
      </Crossfade>
      {!hasReadyLoans && readyLoans}
      <LoanHistoryLinks />
    </>
  );
}

const styles = StyleSheet.create({
  tab: { gap: spacing.md },
});
