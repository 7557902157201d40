import { useEffect, useState } from "react";

const FRAME_DURATION_MS = 700;

interface PlaybackOptions {
  frameCount: number;
  shouldAutoplay: boolean;
}

export interface RadarPlayback {
  frameIndex: number;
  isPlaying: boolean;
  togglePlayback: () => void;
  selectFrame: (index: number) => void;
}

/** Plays the frames once and stops at the latest. */
export function useRadarPlayback({ frameCount, shouldAutoplay }: PlaybackOptions): RadarPlayback {
  // An index of Infinity follows the latest frame as new ones arrive.
  const [state, setState] = useState({
    index: shouldAutoplay ? 0 : Infinity,
    shouldPlay: shouldAutoplay,
  });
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
