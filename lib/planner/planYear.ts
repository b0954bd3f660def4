import { createBreak, type Break } from './breaks';
import { listCheckpoints } from './checkpointScores';
import { findEvenestPlan } from './evenestPlan';
import { listPlanCandidates } from './planCandidates';
import { getPriorityScore } from './planScore';
import type { PlanStyle } from './planStyles';
import { createScoreTable, type ScoreTable } from './scoreTable';
import { createTimeline, type SearchScope } from './timeline';
import {
  createWishMatcher,
  listWishes,
  matchExistingDaysOff,
  type Wish,
  type WishName,
  type WishSwitches,
} from './wishes';
import type { LeaveCredit } from '../account/allocation';
import type { DatedDays } from '../account/charges';
import type { DateRange } from '../calendar/dateRange';
import type { WorkCalendar } from '../calendar/workCalendar';

export interface PlanRequest extends SearchScope, WishSwitches {
  /** The maximum total cost. The score encoding supports up to 63. */
  budget: number;
  style: PlanStyle;
  /** Leave ranges of earlier results that must stay in the plan. */
  kept?: readonly DateRange[];
  /** Days that should be placed on or before their deadline. */
  deadlines?: readonly LeaveCredit[];
  /** The most days that may be placed on or before each date. */
  spendingLimits?: readonly DatedDays[];
}

export interface YearPlan {
  breaks: Break[];
  /** Every wish that the style offers, enabled or not. */
  wishes: Wish[];
  droppedWishes: WishName[];
}

/** Subsets of two wishes in order of preference: both, the first, the second, none. */
const WISH_SUBSETS = [0b11, 0b01, 0b10, 0b00];

/** The preferred subset of `unmetWishes` that costs no kept break and no day at risk. */
function selectFeasibleWishes(
  table: ScoreTable,
  unmetWishes: number,
  hasPriorities: boolean,
): number {
  const getPriority = (mask: number): number =>
    getPriorityScore(table.getScore(0, mask, table.totalUnits));
  const bestPriority = hasPriorities ? getPriority(0) : 0;
  return (
    WISH_SUBSETS.map((subset) => subset & unmetWishes).find(
      (mask) => getPriority(mask) === bestPriority,
    ) ?? 0
  );
}

/** The exact optimum under the criteria in docs/rules.md. */
export function planYear(calendar: WorkCalendar, request: PlanRequest): YearPlan {
  const { budget, style, kept = [], deadlines = [], spendingLimits = [] } = request;
  const timeline = createTimeline(calendar, request);
  const { days, workdays } = timeline;

  const daysPerWeekAtMidpoint = days[Math.floor(days.length / 2)].workdays.length;
  const wishes = listWishes(request, daysPerWeekAtMidpoint);
  const enabledWishes = wishes.filter((wish) => wish.isEnabled);
  const matchWishes = createWishMatcher(timeline, request, enabledWishes);
  const allWishesMask = 2 ** enabledWishes.length - 1;
  const unmetWishes = allWishesMask & ~matchExistingDaysOff(timeline, matchWishes);

  const lastDeadline = deadlines
    .map(({ deadline }) => deadline)
    .sort()
    .at(-1);
  const candidates = listPlanCandidates(timeline, {
    style,
    kept,
    budget,
    lastDeadline,
    matchWishes,
  });
  const checkpoints = listCheckpoints(deadlines, spendingLimits);
  const table = createScoreTable({ workdays, candidates, checkpoints, budget });
  const feasibleWishes = selectFeasibleWishes(
    table,
    unmetWishes,
    kept.length + deadlines.length > 0,
  );
  const droppedMask = unmetWishes & ~feasibleWishes;

  return {
    breaks: findEvenestPlan(workdays, table, feasibleWishes).map(({ firstIndex, lastIndex }) =>
      createBreak(timeline, firstIndex, lastIndex),
    ),
    wishes,
    droppedWishes: enabledWishes
      .filter((_, index) => droppedMask & (1 << index))
      .map((wish) => wish.name),
  };
}
