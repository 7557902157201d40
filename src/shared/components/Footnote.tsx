import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

/** A centred line of secondary text with an icon. */
export function Footnote({ icon, children }: PropsWithChildren<{ icon: IconName }>) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="label" color="textSecondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
