import { useMemo, useState } from 'react';

import { hasOverlap, isSameRange, sortByStart, type DateRange } from '@/lib/calendar/dateRange';
import { addMonths } from '@/lib/calendar/dates';
import { getLeaveRange, type Break } from '@/lib/planner/breaks';
import { listSpendingLimits } from '@/lib/planner/planBudget';
import { listPlanDeadlines } from '@/lib/planner/planDeadlines';
import { planYear, type PlanRequest, type YearPlan } from '@/lib/planner/planYear';
import { useAccount } from '@/providers/AccountProvider';

import type { PlannerForm } from './usePlannerForm';

export const MAX_PLAN_MONTHS = 24;

export interface YearPlanState {
  /** Null while an input is invalid. */
  plan: (YearPlan & { request: PlanRequest }) | null;
  isRangeTooLong: boolean;
  isKept: (item: Break) => boolean;
  setKept: (item: Break, isKept: boolean) => void;
  /** Blocks the leave dates of `item`, so that the rest is planned again. Returns the undo. */
  ruleOutBreak: (item: Break) => () => void;
}

export function useYearPlan(
  { scope, choices, updateChoices, preset }: PlannerForm,
  budget: number | null,
): YearPlanState {
  const { calendar, ledger } = useAccount();
  const [kept, setKeptRanges] = useState<DateRange[]>([]);
  const { style, summer, christmas } = choices;
  const isRangeTooLong = scope !== null && scope.to >= addMonths(scope.from, MAX_PLAN_MONTHS);

  const plan = useMemo(() => {
    if (!scope || budget === null || isRangeTooLong) return null;
    const deadlines = preset
      ? [{ days: preset.days, deadline: preset.range.to }]
      : listPlanDeadlines(ledger, scope);
    const spendingLimits = listSpendingLimits(ledger, scope);
    const request = { ...scope, budget, style, summer, christmas, kept, deadlines, spendingLimits };
    return { ...planYear(calendar, request), request };
  }, [budget, calendar, christmas, isRangeTooLong, kept, ledger, preset, scope, style, summer]);

  function setKept(item: Break, isKept: boolean): void {
    const others = kept.filter((range) => !hasOverlap(range, item));
    setKeptRanges(isKept ? [...others, getLeaveRange(item)] : others);
  }

  return {
    plan,
    isRangeTooLong,
    isKept: (item) => kept.some((range) => isSameRange(range, getLeaveRange(item))),
    setKept,
    ruleOutBreak(item) {
      setKept(item, false);
      updateChoices({ blocked: sortByStart([...choices.blocked, getLeaveRange(item)]) });
      return () => updateChoices({ blocked: choices.blocked });
    },
  };
}
