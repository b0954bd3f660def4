import { useMemo, useState } from 'react';

import type { LeaveCredit } from '@/lib/account/allocation';
import { hasOverlap, sortByStart, type DateRange } from '@/lib/calendar/dateRange';
import { addMonths } from '@/lib/calendar/dates';
import { getLeaveRange, type Break } from '@/lib/planner/breaks';
import { listPlanDeadlines } from '@/lib/planner/planDeadlines';
import { planYear, type YearPlan } from '@/lib/planner/planYear';
import { useAccount } from '@/providers/AccountProvider';

import type { PlannerForm } from './usePlannerForm';

export const MAX_PLAN_MONTHS = 24;

export interface YearPlanState {
  /** Null while an input is invalid. */
  plan: (YearPlan & { deadlines: LeaveCredit[] }) | null;
  isRangeTooLong: boolean;
  isKept: (item: Break) => boolean;
  setKept: (item: Break, isKept: boolean) => void;
  /** Blocks the leave dates of `item`, so that the rest is planned again. */
  ruleOutBreak: (item: Break) => void;
}

export function useYearPlan(
  { scope, choices, updateChoices }: PlannerForm,
  budget: number | null,
): YearPlanState {
  const { calendar, ledger } = useAccount();
  const [kept, setKeptRanges] = useState<DateRange[]>([]);
  const { style, summer, christmas } = choices;
  const isRangeTooLong = scope !== null && scope.to >= addMonths(scope.from, MAX_PLAN_MONTHS);

  const plan = useMemo(() => {
    if (!scope || budget === null || isRangeTooLong) return null;
    const deadlines = listPlanDeadlines(ledger, scope);
    return {
      ...planYear(calendar, { ...scope, budget, style, summer, christmas, kept, deadlines }),
      deadlines,
    };
  }, [budget, calendar, christmas, isRangeTooLong, kept, ledger, scope, style, summer]);

  function setKept(item: Break, isKept: boolean): void {
    const others = kept.filter((range) => !hasOverlap(range, item));
    setKeptRanges(isKept ? [...others, getLeaveRange(item)] : others);
  }

  return {
    plan,
    isRangeTooLong,
    isKept: (item) =>
      kept.some(({ from, to }) => from === item.leaveDates[0] && to === item.leaveDates.at(-1)),
    setKept,
    ruleOutBreak(item) {
      setKept(item, false);
      updateChoices({ blocked: sortByStart([...choices.blocked, getLeaveRange(item)]) });
    },
  };
}
