import { useScaledWindowSize } from "./useScaledWindowSize";

const MAX_SHORT_HEIGHT = 640;

/** True on a small phone, and on any phone whose text is large for its height. */
export function useIsShortWindow(): boolean {
  return useScaledWindowSize().height <= MAX_SHORT_HEIGHT;
}
