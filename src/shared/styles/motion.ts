import type { CSSAnimationProperties, CSSTransitionProperties } from "react-native-reanimated";

import { durations } from "./tokens";

/** For Reanimated components. These are fades, so they also run with reduced motion. */
export const fadeInAnimation = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durations.crossfade,
} satisfies CSSAnimationProperties;

export const controlTransition = {
  transitionProperty: ["opacity", "transform", "backgroundColor", "borderColor"],
  transitionDuration: [durations.press, durations.press, durations.crossfade, durations.crossfade],
} satisfies CSSTransitionProperties;
