import { useTranslation } from "react-i18next";

import { useDrawdown } from "../../../domain/loans/useDrawdowns";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { LoadErrorView } from "../../../shared/components/LoadErrorView";
import { ListSkeleton } from "../../../shared/components/Skeleton";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import type { CalendarDate } from "../../../shared/utils/dates";
import { CostBreakdown } from "../../loans/components/CostBreakdown";
import { RepaymentSchedule } from "../../loans/components/RepaymentSchedule";

interface LiabilityScheduleProps {
  drawdownId: string;
  nextDueDate: CalendarDate;
}

/** The cost, receipt and schedule of a loan that was drawn in the app. */
export function LiabilitySchedule({ drawdownId, nextDueDate }: LiabilityScheduleProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatBalance = useFormatBalance();
  const { data: drawdown, error, refetch } = useDrawdown(drawdownId);
  if (!drawdown)
    return error ? <LoadErrorView error={error} onRetry={refetch} /> : <ListSkeleton />;

  return (
    <>
      <CostBreakdown quote={drawdown.quote} formatAmount={formatBalance} />
      <ListGroup>
        <ListItem
          leading={<IconTile icon="receipt" tone="info" />}
          title={t("banking.liability.receipt")}
          subtitle={drawdown.reference}
          onPress={() => navigation.navigate("DrawdownResult", { drawdownId })}
        />
      </ListGroup>
      <RepaymentSchedule
        schedule={drawdown.quote.schedule}
        formatAmount={formatBalance}
        nextDueDate={nextDueDate}
      />
    </>
  );
}
