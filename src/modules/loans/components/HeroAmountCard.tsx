import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AmountText } from "../../../shared/components/AmountText";
import { AppText } from "../../../shared/components/AppText";
import { BalanceCard } from "../../../shared/components/BalanceCard";
import { ListSkeleton, Skeleton } from "../../../shared/components/Skeleton";
import { radii, spacing } from "../../../shared/styles/tokens";

const CARD_HEIGHT = 122;

interface HeroAmountCardProps {
  label: string;
  /** A formatted amount. */
  amount: string;
  caption?: string;
  action?: ReactNode;
}

export function HeroAmountCard({
  label,
  amount,
  caption,
  action,
  children,
}: PropsWithChildren<HeroAmountCardProps>) {
  return (
    <BalanceCard variant="hero">
      <View style={styles.row}>
        <AppText color="onHeroSecondary" style={styles.label}>
          {label}
        </AppText>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      <AmountText text={amount} color="onHero" />
      {caption ? (
        <AppText variant="label" color="onHeroSecondary">
          {caption}
        </AppText>
      ) : null}
      {children}
    </BalanceCard>
  );
}

/** The placeholder of a `HeroAmountCard` above a list. */
export function HeroAmountSkeleton() {
  return (
    <>
      <Skeleton height={CARD_HEIGHT} radius={radii.balanceCard} />
      <ListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
  // The button reaches into the card's padding, so that the amount has the full width.
  action: { marginTop: -spacing.sm, marginRight: -spacing.md, marginBottom: -spacing.xs },
});
