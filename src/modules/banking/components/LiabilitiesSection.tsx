import { useTranslation } from "react-i18next";

import { getLiabilityName, isOverdue } from "../../../domain/banking/liabilities";
import type { Liability } from "../../../domain/banking/useBankOverview";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { AmountListItem } from "../../loans/components/AmountListItem";
import { HeroAmountCard } from "../../loans/components/HeroAmountCard";
import { LoanIcon } from "../../loans/components/LoanIcon";
import { BalanceMaskButton } from "./BalanceMaskButton";

function LiabilityRow({ liability }: { liability: Liability }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const formatBalance = useFormatBalance();
  const dueState = isOverdue(liability) ? "overdue" : "nextInstalment";

  return (
    <AmountListItem
      leading={<LoanIcon purpose={liability.purpose} />}
      title={getLiabilityName(liability, t)}
      subtitle={t("banking.liability.outstanding")}
      amount={formatBalance(liability.outstanding)}
      detail={{
        label: `${t(`banking.liability.${dueState}`)} · ${formatDate(liability.nextDueDate, "medium")}`,
        value: formatBalance(liability.nextInstalment),
        color: dueState === "overdue" ? "danger" : undefined,
      }}
      onPress={() => navigation.navigate("LiabilityDetail", { liabilityId: liability.id })}
    />
  );
}

export function LiabilitiesSection({ liabilities }: { liabilities: Liability[] }) {
  const { t } = useTranslation();
  const formatBalance = useFormatBalance();
  const totalDebt = liabilities.reduce((total, { outstanding }) => total + outstanding, 0);

  return (
    <>
      <HeroAmountCard
        label={t("banking.totalDebt")}
        amount={formatBalance(totalDebt)}
        caption={t("banking.loanCount", { count: liabilities.length })}
        action={<BalanceMaskButton />}
      />
      <ListGroup>
        {liabilities.map((liability) => (
          <LiabilityRow key={liability.id} liability={liability} />
        ))}
        {liabilities.length === 0 && (
          <ListItem
            leading={<IconTile icon="checkmark-circle" />}
            title={t("banking.noLiabilitiesTitle")}
            subtitle={t("banking.noLiabilitiesMessage")}
          />
        )}
      </ListGroup>
    </>
  );
}
