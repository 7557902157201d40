import { act, renderHook } from "@testing-library/react-native";

import { durations } from "../../../shared/styles/tokens";
import { useOverlappingLayers } from "./useOverlappingLayers";

const [OLD_LAYER, NEW_LAYER] = [{ id: "old" }, { id: "new" }];

function replaceLayer(layer: { id: string } | null) {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useOverlappingLayers<{ id: string }>, {
    initialProps: OLD_LAYER,
  });
  rerender(layer);
  return result;
}

test("keeps a replaced layer under the new one", () => {
  expect(replaceLayer(NEW_LAYER).current).toEqual([OLD_LAYER, NEW_LAYER]);
});

test.each([
  [NEW_LAYER, [NEW_LAYER]],
  [null, []],
])("drops a layer replaced by %j after the crossfade duration", (layer, expectedLayers) => {
  const layers = replaceLayer(layer);

  act(() => jest.advanceTimersByTime(durations.crossfade));

  expect(layers.current).toEqual(expectedLayers);
});
