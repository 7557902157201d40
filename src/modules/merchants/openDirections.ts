import { Linking, Platform } from "react-native";

import { i18n } from "../../shared/i18n/i18n";
import type { Coordinate } from "../../shared/utils/geometry";
import { showToast } from "../../shared/utils/toast";

/** Hands the destination to the phone's maps app, which finds the starting point itself. */
export function openDirections({ lat, lng }: Coordinate): void {
  const url =
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  Linking.openURL(url).catch(() => showToast("error", i18n.t("merchants.directionsFailed")));
}
