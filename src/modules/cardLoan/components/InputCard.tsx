import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AmountText } from "../../../shared/components/AmountText";
import { AppText } from "../../../shared/components/AppText";
import { BalanceCard } from "../../../shared/components/BalanceCard";
import { Logo } from "../../../shared/components/Logo";
import { spacing } from "../../../shared/styles/tokens";

export const INPUT_CARD_HEIGHT = 204;

export function InputCard({ availableLimit }: { availableLimit: number }) {
  const { t } = useTranslation();
  const formatBalance = useFormatBalance();

  return (
    <BalanceCard variant="accent" style={styles.card}>
      <View style={styles.brandRow}>
        <Logo size={30} leafColor="brand" dropColor="brand" />
        <AppText variant="title2" color="brand" style={styles.brandName}>
          {t("common.appName")}
        </AppText>
        <AppText variant="label" weight="semibold" color="onAccentSecondary">
          {t("cardLoan.cardName")}
        </AppText>
      </View>
      <View accessible>
        <AppText weight="semibold" color="onAccent">
          {t("cardLoan.availableLimit")}
        </AppText>
        <AmountText text={formatBalance(availableLimit)} color="onAccent" />
      </View>
    </BalanceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: INPUT_CARD_HEIGHT,
    justifyContent: "space-between",
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  brandRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  brandName: { flexGrow: 1 },
});
