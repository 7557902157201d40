import { queryOptions, useQuery } from "@tanstack/react-query";

import { locateDevice } from "../../services/device/locateDevice";
import type { Coordinate } from "../../shared/utils/geometry";
import { queryClient } from "../cache/queryClient";
import { useProfile } from "../session/sessionStore";

/** The point that distances are measured from: the phone, or else the centre of `province`. */
export interface Origin {
  coordinate: Coordinate;
  isDevice: boolean;
  province: string;
}

function buildPositionQuery(userId: string) {
  return queryOptions({
    queryKey: [userId, "merchants", "devicePosition"],
    meta: { isMemoryOnly: true },
    async queryFn({ queryKey }) {
      const { coordinate } = await locateDevice({ canPrompt: false });
      // After a timeout, the previous position is closer than the province centre.
      return coordinate ?? queryClient.getQueryData<Coordinate>(queryKey) ?? null;
    },
  });
}

/** Never prompts for the location permission. */
export function useOrigin(): Origin {
  const { id, province, provinceCenter } = useProfile();
  const { data: position } = useQuery(buildPositionQuery(id));
  return { coordinate: position ?? provinceCenter, isDevice: Boolean(position), province };
}

export function storeDevicePosition(userId: string, position: Coordinate): void {
  queryClient.setQueryData(buildPositionQuery(userId).queryKey, position);
}
