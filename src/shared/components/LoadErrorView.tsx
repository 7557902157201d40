import { useTranslation } from "react-i18next";

import { useIsOnline } from "../hooks/useIsOnline";
import { useAppNavigation } from "../navigation/useAppNavigation";
import { hasErrorCode, isRefusal, isUnreachable } from "../utils/ApiError";
import { getErrorMessage } from "../utils/getErrorMessage";
import { StateView } from "./StateView";

interface LoadErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

/** The state of a read that failed with nothing cached. */
export function LoadErrorView({ error, onRetry }: LoadErrorViewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const retryAction = { label: t("common.retry"), icon: "refresh", onPress: onRetry } as const;

  if (hasErrorCode(error, "invalid_session")) {
    const action = { label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") };
    return <StateView icon="lock-closed" title={t("common.states.signInTitle")} action={action} />;
  }
  if (isUnreachable(error)) {
    return (
      <StateView
        icon="cloud-offline"
        tone="warning"
        title={t(isOnline ? "common.states.unreachableTitle" : "common.states.offlineTitle")}
        message={t(isOnline ? "common.errors.unreachable" : "common.states.offlineMessage")}
        action={retryAction}
      />
    );
  }
  return (
    <StateView
      icon="alert-circle"
      tone="danger"
      title={t("common.states.errorTitle")}
      message={getErrorMessage(error, t)}
      action={isRefusal(error) ? undefined : retryAction}
    />
  );
}
