import { useEffect } from "react";

import { useHasAccess } from "../../domain/session/sessionStore";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { ROUTE_ACCESS, type RouteName } from "../../shared/navigation/routeAccess";
import { logWarning } from "../../shared/utils/logger";

const CREDENTIAL_ROUTES: RouteName[] = ["SignIn", "SignInCode", "TemporaryPassword"];
// Public routes that show the card limit to a signed-in farmer.
const BALANCE_ROUTES: RouteName[] = ["Home", "More"];

function setCaptureBlocked(isBlocked: boolean): void {
  getDeviceAdapters()
    .screenCapture.setCaptureBlocked(isBlocked)
    .catch((error: unknown) => logWarning("capture_protection_failed", error));
}

/** Hides sign-in and banking screens from screenshots and the app switcher. */
export function useCaptureProtection(routeName: RouteName | undefined): void {
  const isSignedIn = useHasAccess("signedIn");
  const isBlocked =
    routeName !== undefined &&
    (ROUTE_ACCESS[routeName] === "signedIn" ||
      CREDENTIAL_ROUTES.includes(routeName) ||
      (isSignedIn && BALANCE_ROUTES.includes(routeName)));

  useEffect(() => {
    if (!isBlocked) return;
    setCaptureBlocked(true);
    // Also on unmount: the library would otherwise skip the call for a recreated Android activity.
    return () => setCaptureBlocked(false);
  }, [isBlocked]);
}
