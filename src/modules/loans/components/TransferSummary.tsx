import { useTranslation } from "react-i18next";

import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { useFormatters } from "../../../shared/i18n/useFormatters";

/** Repeats what the farmer is about to authorize. Its amount is never masked. */
export function TransferSummary({ amount, accountName }: { amount: number; accountName?: string }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <ListGroup>
      <KeyValueRow label={t("loans.draw.amount")} value={formatAmount(amount)} />
      {accountName ? <KeyValueRow label={t("loans.draw.account")} value={accountName} /> : null}
    </ListGroup>
  );
}
