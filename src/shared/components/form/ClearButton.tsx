import { StyleSheet } from "react-native";

import { sizes, spacing } from "../../styles/tokens";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

/** Empties the form control that it ends. */
export function ClearButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="close-circle" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginRight: -spacing.md,
  },
});
