import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { computePolicyTerm } from "../../../domain/insurance/computePolicyTerm";
import type { Policy } from "../../../domain/insurance/usePolicies";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AppText } from "../../../shared/components/AppText";
import { BalanceCard } from "../../../shared/components/BalanceCard";
import { BalanceStatistics } from "../../../shared/components/BalanceStatistics";
import { Banner } from "../../../shared/components/Banner";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { getIstanbulDate } from "../../../shared/utils/dates";
import { CallCenterCard } from "../../contact/components/CallCenterCard";
import { PolicyStatus } from "./PolicyStatus";

export function PolicyDetails({ policy }: { policy: Policy }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatBalance = useFormatBalance();
  const term = computePolicyTerm(policy, getIstanbulDate());
  const statistics = (["premium", "insuredAmount"] as const).flatMap((name) => {
    const amount = policy[name];
    return amount === null ? [] : { label: t(`insurance.${name}`), value: formatBalance(amount) };
  });

  return (
    <>
      <BalanceCard variant="hero">
        <AppText role="heading" variant="title2" color="onHero">
          {policy.product}
        </AppText>
        <BalanceStatistics statistics={statistics} />
      </BalanceCard>
      {term.phase === "expiring" && (
        <Banner tone="warning" icon="refresh-circle" message={t("insurance.renewalNotice")} />
      )}
      <ListGroup>
        <View style={styles.status}>
          <PolicyStatus term={term} />
        </View>
        <KeyValueRow isIdentifier label={t("insurance.policyNo")} value={policy.policyNo} />
        <KeyValueRow label={t("insurance.type")} value={t(`insurance.types.${policy.type}`)} />
        {policy.insurer !== null && (
          <KeyValueRow label={t("insurance.insurer")} value={policy.insurer} />
        )}
        <KeyValueRow label={t("insurance.startDate")} value={formatDate(policy.startDate)} />
        <KeyValueRow label={t("insurance.endDate")} value={formatDate(policy.endDate)} />
      </ListGroup>
      <SectionHeader title={t("insurance.support")} />
      <CallCenterCard />
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md, paddingVertical: spacing.lg },
});
