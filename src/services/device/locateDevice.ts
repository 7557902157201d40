import * as Location from "expo-location";

import type { Coordinate } from "../../shared/utils/geometry";
import { logWarning } from "../../shared/utils/logger";

export type LocationResult =
  | { status: "found"; coordinate: Coordinate }
  | { status: "denied" | "unavailable"; coordinate?: undefined };

export interface LocateOptions {
  /** False uses the location only if the permission is already granted. */
  canPrompt?: boolean;
  timeoutMs?: number;
}

export async function locateDevice({
  canPrompt = true,
  timeoutMs = 15_000,
}: LocateOptions): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = await (canPrompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return { status: "denied" };

    const position = await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: canPrompt,
      }),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), timeoutMs);
      }),
    ]);
    if (!position) return { status: "unavailable" };
    const { latitude, longitude } = position.coords;
    return { status: "found", coordinate: { lat: latitude, lng: longitude } };
  } catch (error) {
    logWarning("location_failed", error);
    return { status: "unavailable" };
  } finally {
    clearTimeout(timer);
  }
}
