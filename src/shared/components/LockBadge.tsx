import { View } from "react-native";

import { createThemedStyles } from "../styles/ThemeProvider";
import { radii } from "../styles/tokens";
import { Icon } from "./Icon";

/** Marks its parent's bottom right corner as needing a sign-in. */
export function LockBadge() {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name="lock-closed" size={11} color="textSecondary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: "absolute",
    right: -8,
    bottom: -4,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
