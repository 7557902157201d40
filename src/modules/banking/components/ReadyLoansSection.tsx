import { useTranslation } from "react-i18next";

import type { Offer } from "../../../domain/banking/useBankOverview";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { ReadyOfferCard } from "../../loans/components/OfferCard";

interface ReadyLoansSectionProps {
  readyOffers: Offer[];
  isBankReachable: boolean;
}

export function ReadyLoansSection({ readyOffers, isBankReachable }: ReadyLoansSectionProps) {
  const { t } = useTranslation();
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
    </>
  );
}
