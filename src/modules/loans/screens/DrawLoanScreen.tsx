import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDrawdownAttempt } from "../../../domain/loans/useDrawdownAttempt";
import { AppBar } from "../../../shared/components/AppBar";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { DrawdownAttemptNotice } from "../components/DrawdownAttemptNotice";
import { DrawdownSteps } from "../components/DrawdownSteps";
import { HeroAmountSkeleton } from "../components/HeroAmountCard";

export function DrawLoanScreen({ navigation, route }: ScreenProps<"DrawLoan">) {
  const { t } = useTranslation();
  const [clientRequestId] = useState(randomUUID);
  const attemptQuery = useDrawdownAttempt();
  const attempt = attemptQuery.data;
  const isOwnAttempt = attempt?.request.clientRequestId === clientRequestId;
  const drawdownId = isOwnAttempt && attempt.status === "completed" ? attempt.drawdownId : null;

  useEffect(() => {
    if (drawdownId) navigation.replace("DrawdownResult", { drawdownId });
  }, [drawdownId, navigation]);

  if (attempt === null || drawdownId) {
    return <DrawdownSteps offerId={route.params.offerId} clientRequestId={clientRequestId} />;
  }
  return (
    <Screen header={<AppBar title={t("loans.draw.title")} />}>
      <QueryView query={attemptQuery} skeleton={<HeroAmountSkeleton />}>
        {(storedAttempt) => <DrawdownAttemptNotice attempt={storedAttempt} layout="page" />}
      </QueryView>
    </Screen>
  );
}
