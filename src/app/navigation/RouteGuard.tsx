import { useIsFocused } from "@react-navigation/native";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";

import { useHasAccess } from "../../domain/session/sessionStore";
import { useRecordsReadiness } from "../../domain/sync/useRecordsReadiness";
import { LoadErrorView } from "../../shared/components/LoadErrorView";
import { Screen } from "../../shared/components/Screen";
import { ListSkeleton, Skeleton } from "../../shared/components/Skeleton";
import {
  ROUTE_ACCESS,
  type AccessLevel,
  type RouteName,
} from "../../shared/navigation/routeAccess";
import { useAppNavigation } from "../../shared/navigation/useAppNavigation";
import { radii, sizes } from "../../shared/styles/tokens";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";

function SignInRedirect() {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) navigation.navigate("SignIn");
  }, [isFocused, navigation]);
  return <Screen />;
}

function RecordsGuard({ children }: PropsWithChildren) {
  const { isReady, loadError, retryLoad } = useRecordsReadiness();
  if (isReady) return children;
  if (loadError) {
    return (
      <Screen>
        <LoadErrorView error={loadError} onRetry={retryLoad} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Skeleton width="50%" height={sizes.touchTarget} />
      <Skeleton height={180} radius={radii.card} />
      <ListSkeleton />
    </Screen>
  );
}

function RouteGuard({ access, children }: PropsWithChildren<{ access: AccessLevel }>) {
  const isAllowed = useHasAccess(access);
  if (!isAllowed) return <SignInRedirect />;
  return access === "localData" ? <RecordsGuard>{children}</RecordsGuard> : children;
}

/** A navigator's `screenLayout`. A private screen is unmounted without access, and its route stays. */
export function renderGuardedScreen({
  route,
  children,
}: {
  route: { name: RouteName };
  children: ReactElement;
}): ReactElement {
  return (
    <ScreenErrorBoundary>
      <RouteGuard access={ROUTE_ACCESS[route.name]}>{children}</RouteGuard>
    </ScreenErrorBoundary>
  );
}
