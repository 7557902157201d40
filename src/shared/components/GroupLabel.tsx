import { StyleSheet } from "react-native";

import { spacing } from "../styles/tokens";
import { AppText } from "./AppText";

/** The small heading above a group of menu or settings rows. */
export function GroupLabel({ text }: { text: string }) {
  return (
    <AppText
      role="heading"
      variant="label"
      weight="semibold"
      color="textSecondary"
      style={styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
