import { zodResolver } from "@hookform/resolvers/zod";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFormatters } from "../../shared/i18n/useFormatters";
import { createAmountSchema } from "../../shared/utils/amountInput";
import type { Account, Offer } from "../banking/useBankOverview";
import { useDraftForm, type DraftForm } from "../drafts/useDraftForm";

export function getDrawdownDraftKey(offerId: string): string {
  return `drawdown/${offerId}`;
}

export function useDrawdownForm(
  offer: Offer,
  accounts: Account[],
): DraftForm<{ amount: string; accountId: string }, { amount: number; accountId: string }> {
  const { t } = useTranslation();
  const { language, formatAmount } = useFormatters();
  const schema = z.object({
    amount: createAmountSchema(t, language).refine(
      (amount) => amount <= offer.remainingAmount,
      t("loans.draw.amountExceedsOffer", { amount: formatAmount(offer.remainingAmount) }),
    ),
    accountId: z
      .string()
      .refine(
        (accountId) => accounts.some(({ id }) => id === accountId),
        t("loans.draw.accountRequired"),
      ),
  });
  return useDraftForm({
    draftKey: getDrawdownDraftKey(offer.id),
    defaultValues: { amount: "", accountId: accounts[0]?.id ?? "" },
    resolver: zodResolver(schema),
  });
}
