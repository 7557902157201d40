import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AmountText } from "../../../shared/components/AmountText";
import { AppText } from "../../../shared/components/AppText";
import { Divider } from "../../../shared/components/Divider";
import type { ColorName } from "../../../shared/styles/colors";
import { spacing } from "../../../shared/styles/tokens";
import { SplitRow } from "./SplitRow";

const MIN_FIGURE_WIDTH = 110;

interface UnitFiguresProps {
  name: string;
  detail: string;
  figures: { label: string; value: string; color?: ColorName }[];
}

/** A row of a report card: a field or a product with its per-unit amounts side by side. */
export function UnitFigures({ name, detail, figures }: UnitFiguresProps) {
  const flexBasis = MIN_FIGURE_WIDTH * useWindowDimensions().fontScale;
  return (
    <>
      <Divider />
      <View accessible style={styles.row}>
        <SplitRow>
          <AppText weight="semibold">{name}</AppText>
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        </SplitRow>
        <View style={styles.figures}>
          {figures.map(({ label, value, color }) => (
            <View key={label} style={[styles.figure, { flexBasis }]}>
              <AppText variant="label" color="textSecondary">
                {label}
              </AppText>
              <AmountText variant="title3" text={value} color={color} />
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  figure: { flexGrow: 1, flexShrink: 1, justifyContent: "space-between" },
});
