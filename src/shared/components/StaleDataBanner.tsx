import { useTranslation } from "react-i18next";

import { useIsOnline } from "../hooks/useIsOnline";
import { useFormatters } from "../i18n/useFormatters";
import { useAppNavigation } from "../navigation/useAppNavigation";
import { hasErrorCode, isRefusal, isUnreachable } from "../utils/ApiError";
import { getErrorMessage } from "../utils/getErrorMessage";
import { Banner } from "./Banner";

/** The part of a TanStack Query result that the state components read. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => unknown;
}

/** Says why cached data is shown and how old it is. Renders nothing while the data is current. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const needsSignIn = isOnline && hasErrorCode(query.error, "invalid_session");
  if (query.data === undefined || (isOnline && !query.error)) return null;

  function getTitle(): string {
    if (!isOnline) return t("common.states.offlineTitle");
    if (needsSignIn) return t("common.states.signInTitle");
    if (isUnreachable(query.error)) return t("common.states.unreachableTitle");
    if (isRefusal(query.error)) return getErrorMessage(query.error, t);
    return t("common.states.refreshFailedTitle");
  }

  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={getTitle()}
      message={t("common.lastUpdated", { time: formatTimestamp(query.dataUpdatedAt) })}
      action={
        needsSignIn
          ? { label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") }
          : { label: t("common.refresh"), icon: "refresh", onPress: query.refetch }
      }
    />
  );
}
