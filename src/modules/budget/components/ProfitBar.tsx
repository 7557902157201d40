import { View } from "react-native";

import { createThemedStyles } from "../../../shared/styles/ThemeProvider";

const THICKNESS = 22;
const MIN_LENGTH = 2;
const END_RADIUS = 6;

interface ProfitBarProps {
  profit: number;
  /** The values of all bars of the chart, which share one scale and one zero axis. */
  profits: number[];
  orientation: "horizontal" | "vertical";
}

/** Fills its parent with a zero axis and a bar to the profit or the loss side of it. */
export function ProfitBar({ profit, profits, orientation }: ProfitBarProps) {
  const styles = useStyles();
  const maxLoss = -Math.min(0, ...profits);
  const range = Math.max(0, ...profits) + maxLoss || 1;
  const toPercent = (amount: number) => `${(100 * amount) / range}%` as const;
  const isLoss = profit < 0;
  const length = toPercent(Math.abs(profit));
  const lossSide = toPercent(maxLoss);
  const profitSide = toPercent(range - maxLoss);

  const layouts = {
    horizontal: {
      axis: [styles.verticalAxis, { left: lossSide }],
      bar: [
        styles.horizontalBar,
        { width: length },
        isLoss ? [styles.leftward, { right: profitSide }] : [styles.rightward, { left: lossSide }],
      ],
    },
    vertical: {
      axis: [styles.horizontalAxis, { bottom: lossSide }],
      bar: [
        styles.verticalBar,
        { height: length },
        isLoss ? [styles.downward, { top: profitSide }] : [styles.upward, { bottom: lossSide }],
      ],
    },
  };

  return (
    <View aria-hidden style={styles.plot}>
      {profit !== 0 && (
        <View style={[layouts[orientation].bar, isLoss ? styles.loss : styles.profit]} />
      )}
      <View style={[styles.axis, layouts[orientation].axis]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  axis: { position: "absolute", backgroundColor: colors.borderStrong },
  verticalAxis: { top: 0, bottom: 0, width: 1 },
  horizontalAxis: { left: 0, right: 0, height: 1 },
  profit: { backgroundColor: colors.primary },
  loss: { backgroundColor: colors.danger },
  horizontalBar: { position: "absolute", height: THICKNESS, minWidth: MIN_LENGTH },
  verticalBar: { position: "absolute", left: "18%", right: "18%", minHeight: MIN_LENGTH },
  rightward: { borderTopRightRadius: END_RADIUS, borderBottomRightRadius: END_RADIUS },
  leftward: { borderTopLeftRadius: END_RADIUS, borderBottomLeftRadius: END_RADIUS },
  upward: { borderTopLeftRadius: END_RADIUS, borderTopRightRadius: END_RADIUS },
  downward: { borderBottomLeftRadius: END_RADIUS, borderBottomRightRadius: END_RADIUS },
}));
