import { useEffect, useEffectEvent, useState } from "react";

import { durations } from "../../../shared/styles/tokens";

/**
 * Returns `layer`, preceded for the duration of a crossfade by the layer that it replaces.
 * Android ignores an overlay's opacity, so a layer cannot fade; the overlap keeps it from blinking
 * while the map decodes the new one.
 */
export function useOverlappingLayers<Layer extends { id: string }>(layer: Layer | null): Layer[] {
  const [previousLayer, setPreviousLayer] = useState(layer);
  const endOverlap = useEffectEvent(() => setPreviousLayer(layer));

  useEffect(() => {
    if (previousLayer?.id === layer?.id) return;
    const timer = setTimeout(() => endOverlap(), durations.crossfade);
    return () => clearTimeout(timer);
  }, [previousLayer?.id, layer?.id]);

  const layers = previousLayer?.id === layer?.id ? [layer] : [previousLayer, layer];
  return layers.filter((candidate) => candidate !== null);
}
