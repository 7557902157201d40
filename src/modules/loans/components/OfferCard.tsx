import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Offer } from "../../../domain/banking/useBankOverview";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AmountText } from "../../../shared/components/AmountText";
import { AppText } from "../../../shared/components/AppText";
import { BalanceCard } from "../../../shared/components/BalanceCard";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { spacing } from "../../../shared/styles/tokens";

const MIN_TEXT_WIDTH = 150;

interface OfferCardProps {
  offer: Offer;
  /** Gold means available credit, so an offer that cannot be drawn now is a plain card. */
  isAvailable: boolean;
}

export function OfferCard({ offer, isAvailable, children }: PropsWithChildren<OfferCardProps>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatBalance = useFormatBalance();
  const { fontScale } = useWindowDimensions();
  const secondaryColor = isAvailable ? "onAccentSecondary" : "textSecondary";
  const content = (
    <>
      <View accessible style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="label" weight="semibold" color={secondaryColor}>
          {t("loans.offer.remaining", { product: t(`loans.products.${offer.purpose}`) })}
        </AppText>
        <AmountText
          text={formatBalance(offer.remainingAmount)}
          variant="title2"
          color={isAvailable ? "onAccent" : "text"}
        />
        <AppText variant="label" color={secondaryColor}>
          {t("loans.offer.expiresOn", { date: formatDate(offer.expiresAt, "medium") })}
        </AppText>
      </View>
      {children}
    </>
  );
  if (!isAvailable) return <Card style={styles.card}>{content}</Card>;
  return (
    <BalanceCard variant="accent" style={styles.card}>
      {content}
    </BalanceCard>
  );
}

/** An `OfferCard` with the button that opens Draw Loan. */
export function ReadyOfferCard({ offer, isAvailable }: OfferCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <OfferCard offer={offer} isAvailable={isAvailable}>
      <Button
        isCompact
        variant="brand"
        icon={isAvailable ? undefined : "cloud-offline-outline"}
        label={t("loans.offer.draw")}
        accessibilityLabel={t("loans.offer.drawLabel", {
          product: t(`loans.products.${offer.purpose}`),
        })}
        isDisabled={!isAvailable}
        onPress={() => navigation.navigate("DrawLoan", { offerId: offer.id })}
        style={styles.button}
      />
    </OfferCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The texts take nearly all free width, so the button only stretches on a line of its own.
  texts: { flexGrow: 100, flexShrink: 1 },
  button: { flexGrow: 1 },
});
