import { useMemo } from "react";
import { create } from "zustand";

import { useCurrentTime } from "../../shared/hooks/useCurrentTime";
import { getIstanbulDate, type CalendarDate } from "../../shared/utils/dates";
import { useSessionStore } from "../session/sessionStore";
import { addMonths, getPeriod, PERIOD_MONTH_COUNTS, type Period, type PeriodKind } from "./periods";

interface PeriodSelection {
  kind: PeriodKind;
  /** A date inside the selected period; null follows today. */
  date: CalendarDate | null;
}

const usePeriodStore = create<PeriodSelection>(() => ({ kind: "month", date: null }));

useSessionStore.subscribe((session, previousSession) => {
  if (session.profile?.id !== previousSession.profile?.id) {
    usePeriodStore.setState(usePeriodStore.getInitialState());
  }
});

export function useSelectedPeriod(): Period {
  const selection = usePeriodStore();
  const today = getIstanbulDate(useCurrentTime());
  const date = selection.date ?? today;
  return useMemo(() => getPeriod(selection.kind, date), [selection.kind, date]);
}

export function selectPeriodKind(kind: PeriodKind): void {
  usePeriodStore.setState({ kind });
}

export function selectPeriodOfDate(date: CalendarDate): void {
  usePeriodStore.setState({ date });
}

export function shiftSelectedPeriod(direction: -1 | 1): void {
  const { kind, date } = usePeriodStore.getState();
  selectPeriodOfDate(addMonths(date ?? getIstanbulDate(), direction * PERIOD_MONTH_COUNTS[kind]));
}
