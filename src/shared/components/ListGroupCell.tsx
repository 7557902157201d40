import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { createThemedStyles } from "../styles/ThemeProvider";
import { radii, spacing } from "../styles/tokens";
import { Divider } from "./Divider";

interface ListGroupCellProps {
  index: number;
  rowCount: number;
}

/** One row of a virtualized list that looks like a `ListGroup`. */
export function ListGroupCell({
  index,
  rowCount,
  children,
}: PropsWithChildren<ListGroupCellProps>) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
