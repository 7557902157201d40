import { useState } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { createAnimatedComponent, useReducedMotion } from "react-native-reanimated";

import { controlTransition } from "../styles/motion";
import { emitUserActivity } from "../utils/userActivity";

const AnimatedPressable = createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. It shows the pressed state. */
export function Touchable({ style, role = "button", onPress, ...pressableProps }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role={role}
      {...pressableProps}
      onPress={(event) => {
        // A screen reader's activation reaches no touch handler.
        emitUserActivity();
        onPress?.(event);
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        controlTransition,
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
});
