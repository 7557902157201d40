import type { PropsWithChildren } from "react";

import type { Period } from "../../../domain/budget/periods";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { usePeriodName } from "../usePeriodName";
import { SplitRow } from "./SplitRow";

interface ReportCardProps {
  title: string;
  /** The period that the figures cover. */
  period: Period;
}

export function ReportCard({ title, period, children }: PropsWithChildren<ReportCardProps>) {
  const periodName = usePeriodName(period);
  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant="title3">
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {periodName}
        </AppText>
      </SplitRow>
      {children}
    </Card>
  );
}
