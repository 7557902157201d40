import { act, renderHook } from "@testing-library/react-native";

import { useRadarPlayback } from "./useRadarPlayback";

function renderPlayback(shouldAutoplay: boolean) {
  jest.useFakeTimers();
  return renderHook(() => useRadarPlayback({ frameCount: 3, shouldAutoplay })).result;
}

function advanceFrames(frameCount: number) {
  for (let index = 0; index < frameCount; index++) act(() => jest.runOnlyPendingTimers());
}

test("autoplay runs from the oldest frame and stops at the latest", () => {
  const playback = renderPlayback(true);
  expect(playback.current).toMatchObject({ frameIndex: 0, isPlaying: true });

  advanceFrames(3);

  expect(playback.current).toMatchObject({ frameIndex: 2, isPlaying: false });
});

test("pressing play at the latest frame starts from the oldest", () => {
  const playback = renderPlayback(false);

  act(() => playback.current.togglePlayback());

  expect(playback.current).toMatchObject({ frameIndex: 0, isPlaying: true });
});

test("selecting a frame pauses on it", () => {
  const playback = renderPlayback(true);

  act(() => playback.current.selectFrame(1));
  advanceFrames(1);

  expect(playback.current).toMatchObject({ frameIndex: 1, isPlaying: false });
});
