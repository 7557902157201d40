import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatIban } from "../../../domain/banking/accounts";
import type { Account } from "../../../domain/banking/useBankOverview";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import { IconTile } from "../../../shared/components/IconTile";
import { ListItem } from "../../../shared/components/ListItem";
import { showToast } from "../../../shared/components/Toast";
import { Touchable } from "../../../shared/components/Touchable";
import { getDeviceAdapters } from "../../../shared/device/deviceAdapters";
import { spacing } from "../../../shared/styles/tokens";

const KIND_ICONS = {
  deposit: { icon: "wallet", tone: "primary" },
  investment: { icon: "pie-chart", tone: "warning" },
} as const;
const FOREIGN_CURRENCY_ICON = { icon: "cash", tone: "info" } as const;

export function AccountRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const formatBalance = useFormatBalance();
  const { kind, currency, iban } = account;
  const item = (
    <ListItem
      leading={<IconTile {...(currency === "TRY" ? KIND_ICONS[kind] : FOREIGN_CURRENCY_ICON)} />}
      title={account.name}
      subtitle={t(`banking.accountKinds.${kind}`)}
      trailing={
        <AppText weight="semibold" isTabular>
          {formatBalance(account.balance, { currency })}
        </AppText>
      }
    />
  );
  if (!iban) return item;

  const shareIban = () =>
    getDeviceAdapters()
      .sharing.shareText(iban)
      .catch(() => showToast("error", t("banking.shareFailed")));

  return (
    <Touchable accessibilityHint={t("banking.shareIban")} onPress={shareIban}>
      {item}
      <View style={styles.ibanRow}>
        <AppText variant="label" color="textSecondary" style={styles.iban}>
          {formatIban(iban)}
        </AppText>
        <Icon name="share-outline" size={18} color="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ibanRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginTop: -spacing.xs,
    paddingBottom: spacing.md,
  },
  iban: { flex: 1 },
});
