import { useTranslation } from "react-i18next";

import {
  useDismissAttempt,
  useDrawdownAttempt,
  type DrawdownAttempt,
} from "../../../domain/loans/useDrawdownAttempt";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { Banner } from "../../../shared/components/Banner";
import { StateView } from "../../../shared/components/StateView";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

const STATUS_STYLES = {
  pending: { icon: "hourglass", tone: "warning" },
  completed: { icon: "checkmark-circle", tone: "primary" },
  failed: { icon: "close-circle", tone: "danger" },
} as const;

interface DrawdownAttemptNoticeProps {
  attempt: DrawdownAttempt;
  layout: "banner" | "page";
}

/** Tells the outcome of a drawdown whose response was lost. */
export function DrawdownAttemptNotice({ attempt, layout }: DrawdownAttemptNoticeProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatBalance = useFormatBalance();
  const query = useDrawdownAttempt();
  const dismissAttempt = useDismissAttempt();
  const { status, request } = attempt;
  const Notice = layout === "banner" ? Banner : StateView;

  function handleAction() {
    if (attempt.status === "pending") return query.refetch({ cancelRefetch: false });
    if (attempt.status === "completed") {
      const params = { drawdownId: attempt.drawdownId };
      if (layout === "page") navigation.replace("DrawdownResult", params);
      else navigation.navigate("DrawdownResult", params);
    }
    dismissAttempt();
  }

  const action = {
    label: t(`loans.attempt.${status}.action`),
    isLoading: status === "pending" && query.isFetching,
    onPress: handleAction,
  };
  return (
    <Notice
      {...STATUS_STYLES[status]}
      title={t(`loans.attempt.${status}.title`)}
      message={t(`loans.attempt.${status}.message`, { amount: formatBalance(request.amount) })}
      action={action}
    />
  );
}

/** Resolves a pending attempt while mounted. Renders nothing when there is no attempt. */
export function DrawdownAttemptBanner() {
  const attempt = useDrawdownAttempt().data;
  return attempt ? <DrawdownAttemptNotice attempt={attempt} layout="banner" /> : null;
}
