import { queryOptions, skipToken, useQuery } from "@tanstack/react-query";

import {
  fetchOverlayUri,
  type OverlayLayer,
  type OverlayReference,
} from "../../services/imagery/imageryApi";
import type { MapImageOverlay } from "../../shared/device/map";
import { useProfile } from "../session/sessionStore";

export type { OverlayLayer, OverlayReference };

export function buildOverlayQuery(
  userId: string,
  overlay: OverlayReference | undefined,
  layer: OverlayLayer,
) {
  return queryOptions({
    queryKey: [userId, "imagery", "overlay", overlay?.id, layer],
    queryFn: overlay ? () => fetchOverlayUri(overlay, layer) : skipToken,
    // The image of an overlay id never changes, so imagery events do not refetch it.
    staleTime: ({ state }) => (state.data ? "static" : 0),
  });
}

/** `image` is a data URI with its bounds, or null until it is loaded. */
export function useOverlay(
  overlay: OverlayReference | undefined,
  layer: OverlayLayer,
): { image: MapImageOverlay | null; hasFailed: boolean } {
  const userId = useProfile().id;
  const { data: uri, isError } = useQuery(buildOverlayQuery(userId, overlay, layer));
  return {
    image: overlay && uri ? { id: `${overlay.id}-${layer}`, uri, bounds: overlay.bounds } : null,
    hasFailed: isError && !uri,
  };
}
