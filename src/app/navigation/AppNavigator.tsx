import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme,
} from "@react-navigation/native";
import { useEffect, useState } from "react";

import { openAlertTarget } from "../../domain/alerts/openAlertTarget";
import { useSessionStore } from "../../domain/session/sessionStore";
import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import type { NotificationTarget } from "../../shared/device/notifications";
import type { RouteName } from "../../shared/navigation/routeAccess";
import { darkColors, lightColors } from "../../shared/styles/colors";
import { useTheme } from "../../shared/styles/ThemeProvider";
import { navigationRef } from "./navigationRef";
import { RootStackNavigator } from "./RootStackNavigator";
import { useCaptureProtection } from "./useCaptureProtection";

function replaceBackground(theme: Theme, background: string): Theme {
  return { ...theme, colors: { ...theme.colors, background } };
}

const LIGHT_THEME = replaceBackground(DefaultTheme, lightColors.background);
const DARK_THEME = replaceBackground(DarkTheme, darkColors.background);

function openTappedNotification(target: NotificationTarget): void {
  // The target goes below Sign-in, which its guard reopens, so that signing in returns to it.
  const routes = navigationRef.getRootState()?.routes ?? [];
  const signInIndex = routes.findIndex((route) => route.name === "SignIn");
  if (signInIndex > 0) navigationRef.dispatch(StackActions.pop(routes.length - signInIndex));
  openAlertTarget(navigationRef, target);
}

export function AppNavigator() {
  const { isDark } = useTheme();
  const [routeName, setRouteName] = useState<RouteName>();
  const isReady = routeName !== undefined;
  const hasSessionExpired = useSessionStore((session) => session.status === "expired");

  useCaptureProtection(routeName);

  useEffect(() => {
    if (isReady && hasSessionExpired) navigationRef.navigate("SignIn", undefined, { pop: true });
  }, [isReady, hasSessionExpired]);

  useEffect(() => {
    if (isReady) return getDeviceAdapters().notifications.subscribeToTaps(openTappedNotification);
  }, [isReady]);

  function recordRouteName() {
    setRouteName(navigationRef.getCurrentRoute()?.name as RouteName | undefined);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={isDark ? DARK_THEME : LIGHT_THEME}
      documentTitle={{ enabled: false }}
      onReady={recordRouteName}
      onStateChange={recordRouteName}
    >
      <RootStackNavigator />
    </NavigationContainer>
  );
}
