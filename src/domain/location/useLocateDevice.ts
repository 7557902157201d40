import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import {
  locateDevice,
  type LocateOptions,
  type LocationResult,
} from "../../services/device/locateDevice";

/** Finds the phone on `mutate`. It never fails: `data.status` says why there is no coordinate. */
export function useLocateDevice(
  options: LocateOptions = {},
): UseMutationResult<LocationResult, Error, void> {
  return useMutation({ mutationFn: () => locateDevice(options) });
}
