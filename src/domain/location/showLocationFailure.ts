import type { LocationResult } from "../../services/device/locateDevice";
import { i18n } from "../../shared/i18n/i18n";
import { showToast } from "../../shared/utils/toast";

/** Shows why `result` has no coordinate. Does nothing when it has one. */
export function showLocationFailure({ status }: LocationResult): void {
  if (status === "denied") showToast("error", i18n.t("common.map.locationDenied"));
  if (status === "unavailable") showToast("error", i18n.t("common.map.locationUnavailable"));
}
