import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import { ListItem } from "../../../shared/components/ListItem";
import { Touchable } from "../../../shared/components/Touchable";
import type { ColorName } from "../../../shared/styles/colors";
import { spacing } from "../../../shared/styles/tokens";
import { ListItemAmount } from "./ListItemAmount";

interface AmountListItemProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** A formatted amount. */
  amount: string;
  detail: { label: string; value: string; color?: ColorName };
  onPress: () => void;
}

/** A pressable list item with an amount, and one labelled detail below it. */
export function AmountListItem({ amount, detail, onPress, ...itemProps }: AmountListItemProps) {
  return (
    <Touchable onPress={onPress}>
      <ListItem {...itemProps} trailing={<ListItemAmount text={amount} />} />
      <View style={styles.detail}>
        <View style={styles.texts}>
          <AppText variant="label" color={detail.color ?? "textSecondary"}>
            {detail.label}
          </AppText>
          <AppText variant="label" weight="semibold">
            {detail.value}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  detail: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginTop: -spacing.xs,
    paddingBottom: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
