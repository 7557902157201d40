import type { PropsWithChildren } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { fadeInAnimation } from "../styles/motion";

interface CrossfadeProps {
  /** A new value remounts `children` and fades them in. */
  contentKey: string;
  style?: StyleProp<ViewStyle>;
}

export function Crossfade({ contentKey, style, children }: PropsWithChildren<CrossfadeProps>) {
  return (
    <Animated.View key={contentKey} style={[style, fadeInAnimation]}>
      {children}
    </Animated.View>
  );
}
