import { useWindowDimensions } from "react-native";

const MAX_SHORT_HEIGHT = 640;

/** True on a small phone, and on any phone whose text is large for its height. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale <= MAX_SHORT_HEIGHT;
}
