import { CommonActions, getFocusedRouteNameFromRoute } from "@react-navigation/native";

import { ROUTE_ACCESS, type RouteName } from "../../shared/navigation/routeAccess";
import { useAppNavigation } from "../../shared/navigation/useAppNavigation";
import { hasAccess, useSessionStore } from "../session/sessionStore";

interface SignInExits {
  goToHome: () => void;
  /** Returns to the last screen before Sign-in that the current session may open. */
  returnToPreviousScreen: () => void;
}

export function useLeaveSignIn(): SignInExits {
  const navigation = useAppNavigation();

  function goToHome() {
    navigation.reset({ routes: [{ name: "Tabs" }] });
  }

  function returnToPreviousScreen() {
    const state = navigation.getState();
    const firstClosedIndex = state.routes.findIndex((route) => {
      const name = (getFocusedRouteNameFromRoute(route) ?? route.name) as RouteName;
      return name === "SignIn" || !hasAccess(useSessionStore.getState(), ROUTE_ACCESS[name]);
    });
    if (firstClosedIndex <= 0) return goToHome();
    const routes = state.routes.slice(0, firstClosedIndex);
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }

  return { goToHome, returnToPreviousScreen };
}
