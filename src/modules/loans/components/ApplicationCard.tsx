import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isOfferReady, type Offer } from "../../../domain/banking/useBankOverview";
import { formatRate } from "../../../domain/loans/formatRate";
import type { LoanApplication } from "../../../domain/loans/useApplications";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { useRecord } from "../../../domain/sync/useRecords";
import { AmountText } from "../../../shared/components/AmountText";
import { AppText } from "../../../shared/components/AppText";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { Divider } from "../../../shared/components/Divider";
import { StatusBadge } from "../../../shared/components/StatusBadge";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { APPLICATION_STATUS_STYLES } from "./applicationStatusStyles";
import { ApplicationTimeline } from "./ApplicationTimeline";
import { LoanIcon } from "./LoanIcon";
import { ReadyOfferCard } from "./OfferCard";

interface ApplicationCardProps {
  application: LoanApplication;
  isBankReachable: boolean;
  onCancel: () => void;
}

function ApprovedOffer({ offer, isBankReachable }: { offer: Offer; isBankReachable: boolean }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formatBalance = useFormatBalance();
  return (
    <>
      <AppText variant="label" color="textSecondary">
        {t("loans.offer.approvedTerms", {
          amount: formatBalance(offer.approvedAmount),
          term: t("loans.monthCount", { months: offer.termMonths }),
          rate: formatRate(offer.rate, formatters),
        })}
      </AppText>
      {isOfferReady(offer) && <ReadyOfferCard offer={offer} isAvailable={isBankReachable} />}
      {offer.status === "used" && (
        <Banner tone="primary" icon="checkmark-done" message={t("loans.offer.used")} />
      )}
      {offer.status === "expired" && (
        <Banner tone="neutral" icon="hourglass" message={t("loans.offer.expired")} />
      )}
    </>
  );
}

export function ApplicationCard({ application, isBankReachable, onCancel }: ApplicationCardProps) {
  const { t } = useTranslation();
  const formatBalance = useFormatBalance();
  const field = useRecord("field", application.fieldId);
  const { purpose, status, offer, rejectionReason } = application;
  const terms = [
    t("loans.monthCount", { months: application.termMonths }),
    t(`loans.plans.${application.repaymentPlan}`),
    field?.name,
  ];

  return (
    <Card>
      <View style={styles.header}>
        <LoanIcon purpose={purpose} />
        <View accessible style={styles.titles}>
          <AppText weight="semibold">{t(`loans.products.${purpose}`)}</AppText>
          <AmountText text={formatBalance(application.amount)} variant="title2" />
        </View>
      </View>
      <View style={styles.terms}>
        <StatusBadge
          label={t(`loans.applications.statuses.${status}`)}
          {...APPLICATION_STATUS_STYLES[status]}
        />
        <AppText variant="label" color="textSecondary">
          {terms.filter(Boolean).join(" · ")}
        </AppText>
      </View>
      <Divider />
      <ApplicationTimeline application={application} />
      {offer && <ApprovedOffer offer={offer} isBankReachable={isBankReachable} />}
      {rejectionReason ? (
        <Banner
          tone="neutral"
          icon="information-circle"
          title={t("loans.applications.rejectionReason")}
          message={rejectionReason}
        />
      ) : null}
      {status === "submitted" && (
        <Button
          variant="dangerText"
          label={t("loans.applications.cancel")}
          isDisabled={!isBankReachable}
          onPress={onCancel}
          style={styles.cancelButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  terms: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  cancelButton: { marginBottom: -spacing.sm },
});
