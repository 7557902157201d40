import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CardLoan } from "../../../domain/cardLoan/useCardLoan";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AmountText } from "../../../shared/components/AmountText";
import { AppText } from "../../../shared/components/AppText";
import { BalanceCard } from "../../../shared/components/BalanceCard";
import { Icon } from "../../../shared/components/Icon";
import { ProgressBar } from "../../../shared/components/ProgressBar";
import { Touchable } from "../../../shared/components/Touchable";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";

export function LimitCard({ cardLoan }: { cardLoan: CardLoan }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatBalance = useFormatBalance();

  return (
    <Touchable onPress={() => navigation.navigate("CardLoan")}>
      <BalanceCard variant="accent">
        <View style={styles.row}>
          <AppText weight="semibold" color="onAccent" style={styles.title}>
            {t("home.availableLimit")}
          </AppText>
          <Icon name="chevron-forward" size={20} color="onAccent" />
        </View>
        <AmountText text={formatBalance(cardLoan.availableLimit)} color="onAccent" />
        <ProgressBar
          height={8}
          segments={[
            { value: cardLoan.availableLimit, color: "brand" },
            { value: cardLoan.usedAmount, color: "accentTrack" },
          ]}
        />
        <View style={[styles.row, styles.total]}>
          <AppText variant="label" color="onAccentSecondary">
            {t("cardLoan.totalLimit")}
          </AppText>
          <AppText variant="label" weight="semibold" color="onAccentSecondary" isTabular>
            {formatBalance(cardLoan.totalLimit)}
          </AppText>
        </View>
      </BalanceCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  title: { flex: 1 },
  total: { flexWrap: "wrap", marginTop: spacing.xs },
});
