import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { emitUserActivity } from "../utils/userActivity";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. It shows the pressed state. */
export function Touchable({ style, role = "button", onPress, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...pressableProps}
      onPress={(event) => {
        // A screen reader's activation reaches no touch handler.
        emitUserActivity();
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
