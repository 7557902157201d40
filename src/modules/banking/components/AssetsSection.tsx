import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { sumByCurrency } from "../../../domain/banking/accounts";
import type { Account } from "../../../domain/banking/useBankOverview";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AppText } from "../../../shared/components/AppText";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { spacing } from "../../../shared/styles/tokens";
import { HeroAmountCard } from "../../loans/components/HeroAmountCard";
import { AccountRow } from "./AccountRow";
import { BalanceMaskButton } from "./BalanceMaskButton";

const EMPTY_TOTAL = { currency: "TRY", balance: 0 };

export function AssetsSection({ accounts }: { accounts: Account[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatBalance = useFormatBalance();
  const [mainTotal = EMPTY_TOTAL, ...otherTotals] = sumByCurrency(accounts);
  const mainAccounts = accounts.filter(({ currency }) => currency === mainTotal.currency);

  function getTotalLabel(currency: string): string {
    if (otherTotals.length === 0) return t("banking.totalAssets");
    return t("banking.currencyTotal", {
      currency: currency === "TRY" ? t("banking.lira") : currency,
    });
  }

  return (
    <>
      <HeroAmountCard
        label={getTotalLabel(mainTotal.currency)}
        amount={formatBalance(mainTotal.balance, { currency: mainTotal.currency })}
        caption={t("banking.accountCount", { count: mainAccounts.length })}
        action={<BalanceMaskButton />}
      >
        {otherTotals.map(({ currency, balance }) => (
          <View key={currency} accessible style={styles.otherTotal}>
            <AppText color="onHeroSecondary">{getTotalLabel(currency)}</AppText>
            <AppText variant="title3" color="onHero" isTabular>
              {formatBalance(balance, { currency })}
            </AppText>
          </View>
        ))}
      </HeroAmountCard>
      <ListGroup>
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
        {accounts.length === 0 && (
          <ListItem
            leading={<IconTile icon="wallet" tone="neutral" />}
            title={t("banking.noAccountsTitle")}
            subtitle={t("banking.noAccountsMessage")}
            onPress={() => navigation.navigate("Contact", { moduleId: "banking" })}
          />
        )}
      </ListGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  otherTotal: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.heroBorder,
  },
}));
