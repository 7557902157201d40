import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AmountText } from "../../../shared/components/AmountText";
import { AppText } from "../../../shared/components/AppText";
import { BalanceCard } from "../../../shared/components/BalanceCard";
import { ListSkeleton, Skeleton } from "../../../shared/components/Skeleton";
import { radii, sizes, spacing } from "../../../shared/styles/tokens";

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
      <View accessible>
        <AppText color="onHeroSecondary" style={Boolean(action) && styles.labelBesideAction}>
          {label}
        </AppText>
        <AmountText text={amount} color="onHero" />
        {caption ? (
          <AppText variant="label" color="onHeroSecondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {action ? <View style={styles.action}>{action}</View> : null}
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
  // The button sits in the card's corner, above the amount, which keeps the full width.
  action: { position: "absolute", top: spacing.sm, right: spacing.sm },
  labelBesideAction: { paddingVertical: 6, paddingRight: sizes.iconTile },
});
