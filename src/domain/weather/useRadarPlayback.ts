import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const FRAME_DURATION_MS = 700;

export interface RadarPlayback {
  frameIndex: number;
  isPlaying: boolean;
  togglePlayback: () => void;
  selectFrame: (index: number) => void;
}

/** Plays the frames once and stops at the latest. Under reduced motion it waits for a press. */
export function useRadarPlayback(frameCount: number): RadarPlayback {
  const isMotionReduced = useReducedMotion();
  // An index of Infinity follows the latest frame as new ones arrive.
  const [state, setState] = useState(
    isMotionReduced ? { index: Infinity, shouldPlay: false } : { index: 0, shouldPlay: true },
  );
  const lastIndex = frameCount - 1;
  const frameIndex = Math.min(state.index, lastIndex);
  const isPlaying = state.shouldPlay && frameIndex < lastIndex;

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(
      () => setState({ index: frameIndex + 1, shouldPlay: true }),
      FRAME_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, frameIndex]);

  return {
    frameIndex,
    isPlaying,
    togglePlayback: () =>
      setState({ index: frameIndex === lastIndex ? 0 : frameIndex, shouldPlay: !isPlaying }),
    selectFrame: (index) => setState({ index, shouldPlay: false }),
  };
}
