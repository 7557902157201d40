import { useState } from "react";
import { useTranslation } from "react-i18next";

import { abbreviateIban } from "../../../domain/banking/accounts";
import type { Account } from "../../../domain/banking/useBankOverview";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { IconTile } from "../../../shared/components/IconTile";
import { ListItem } from "../../../shared/components/ListItem";
import { ListItemAmount } from "../../loans/components/ListItemAmount";
import { AccountSheet } from "./AccountSheet";

const KIND_ICONS = {
  deposit: { icon: "wallet", tone: "primary" },
  investment: { icon: "pie-chart", tone: "warning" },
} as const;
const FOREIGN_CURRENCY_ICON = { icon: "cash", tone: "info" } as const;

export function AccountRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const formatBalance = useFormatBalance();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind, currency, iban } = account;

  return (
    <>
      <ListItem
        leading={<IconTile {...(currency === "TRY" ? KIND_ICONS[kind] : FOREIGN_CURRENCY_ICON)} />}
        title={account.name}
        subtitle={iban ? abbreviateIban(iban) : t(`banking.accountKinds.${kind}`)}
        trailing={<ListItemAmount text={formatBalance(account.balance, { currency })} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AccountSheet account={account} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
