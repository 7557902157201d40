import { useTranslation } from "react-i18next";

import type { Policy } from "../../../domain/insurance/usePolicies";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AppText } from "../../../shared/components/AppText";
import { BalanceCard } from "../../../shared/components/BalanceCard";
import { BalanceStatistics } from "../../../shared/components/BalanceStatistics";
import { useFormatters } from "../../../shared/i18n/useFormatters";

/** `policies` are those in force, ordered by earliest end date. */
export function PolicySummary({ policies }: { policies: Policy[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatBalance = useFormatBalance();
  const nextEndDate = policies[0]?.endDate;
  if (!nextEndDate) return null;

  const totalPremium = policies.reduce((total, policy) => total + policy.premium, 0);
  return (
    <BalanceCard variant="hero">
      <AppText color="onHeroSecondary">{t("insurance.summary.title")}</AppText>
      <AppText variant="title1" color="onHero">
        {t("insurance.summary.policyCount", { count: policies.length })}
      </AppText>
      <BalanceStatistics
        statistics={[
          { label: t("insurance.summary.totalPremium"), value: formatBalance(totalPremium) },
          { label: t("insurance.summary.nextEndDate"), value: formatDate(nextEndDate, "medium") },
        ]}
      />
    </BalanceCard>
  );
}
