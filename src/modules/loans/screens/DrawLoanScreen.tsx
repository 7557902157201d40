import { useTranslation } from "react-i18next";

import {
  useDismissAttempt,
  useDrawdownAttempt,
  useSubmitDrawdown,
  type DrawdownRequest,
} from "../../../domain/loans/useDrawdownAttempt";
import { AppBar } from "../../../shared/components/AppBar";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { playHaptic } from "../../../shared/utils/haptics";
import { DrawdownAttemptNotice } from "../components/DrawdownAttemptNotice";
import { DrawdownSteps } from "../components/DrawdownSteps";
import { HeroAmountSkeleton } from "../components/HeroAmountCard";

export function DrawLoanScreen({ navigation, route }: ScreenProps<"DrawLoan">) {
  const { t } = useTranslation();
  const attemptQuery = useDrawdownAttempt();
  const submission = useSubmitDrawdown();
  const dismissAttempt = useDismissAttempt();

  function submitDrawdown(request: DrawdownRequest, code: string) {
    return submission.mutateAsync(
      { request, code },
      {
        // Not called once the screen is unmounted. The attempt then stays, and a notice shows it.
        onSuccess(attempt) {
          const isOwnAttempt = attempt.request.clientRequestId === request.clientRequestId;
          if (!isOwnAttempt || attempt.status !== "completed") return;
          playHaptic("success");
          navigation.replace("DrawdownResult", { drawdownId: attempt.drawdownId });
          dismissAttempt();
        },
      },
    );
  }

  if (attemptQuery.data === null) {
    return <DrawdownSteps offerId={route.params.offerId} onSubmit={submitDrawdown} />;
  }
  return (
    <Screen header={<AppBar title={t("loans.draw.title")} />}>
      <QueryView query={attemptQuery} skeleton={<HeroAmountSkeleton />}>
        {(attempt) => <DrawdownAttemptNotice attempt={attempt} layout="page" />}
      </QueryView>
    </Screen>
  );
}
