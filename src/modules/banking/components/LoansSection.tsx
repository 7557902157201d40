import { useTranslation } from "react-i18next";

import type { Offer } from "../../../domain/banking/useBankOverview";
import { isApplicationOpen, useApplications } from "../../../domain/loans/useApplications";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { ReadyOfferCard } from "../../loans/components/OfferCard";

interface LoansSectionProps {
  readyOffers: Offer[];
  isBankReachable: boolean;
}

export function LoansSection({ readyOffers, isBankReachable }: LoansSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openApplicationCount = useApplications().data?.filter(isApplicationOpen).length;

  return (
    <>
      <SectionHeader title={t("banking.readyLoans")} />
      {readyOffers.map((offer) => (
        <ReadyOfferCard key={offer.id} offer={offer} isAvailable={isBankReachable} />
      ))}
      {readyOffers.length === 0 && (
        <ListGroup>
          <ListItem
            leading={<IconTile icon="cash-outline" tone="neutral" />}
            title={t("banking.noReadyLoansTitle")}
            subtitle={t("banking.noReadyLoansMessage")}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListItem
          leading={<IconTile icon="document-text" tone="tertiary" />}
          title={t("loans.applications.title")}
          subtitle={
            openApplicationCount
              ? t("banking.openApplicationCount", { count: openApplicationCount })
              : t("banking.applicationsHint")
          }
          onPress={() => navigation.navigate("LoanApplications")}
        />
        <ListItem
          leading={<IconTile icon="receipt" tone="info" />}
          title={t("loans.drawdowns.title")}
          subtitle={t("banking.drawdownsHint")}
          onPress={() => navigation.navigate("Drawdowns")}
        />
      </ListGroup>
    </>
  );
}
