import type { PlanStyle } from './planStyles';
import type { Timeline } from './timeline';
import { listYears, type DateRange } from '../calendar/dateRange';
import { countDaysBetween } from '../calendar/dates';
import { convertToWeek } from '../law/weekConversion';

export type WishName = 'summer' | 'christmas';

/** A missing or null switch means that the style and budget decide. */
export type WishSwitches = Partial<Record<WishName, boolean | null>>;

export interface Wish {
  name: WishName;
  isEnabled: boolean;
  /** Days of one break that must lie within the wish's season. */
  minDays: number;
}

/** Bit `i` is set if the days `fromDayIndex` to `toDayIndex` of the timeline satisfy wish `i`. */
export type WishMatcher = (fromDayIndex: number, toDayIndex: number) => number;

const SEASONS: Record<WishName, { from: string; to: string }> = {
  summer: { from: '06-15', to: '09-15' },
  christmas: { from: '12-24', to: '12-31' },
};

// Budgets for a five-day week.
const SUMMER_BUDGET = 20;
const LARGE_BUDGET = 24;

/** The wishes that `style` offers, in order of priority. */
export function listWishes(
  request: WishSwitches & { style: PlanStyle; budget: number },
  daysPerWeek: number,
): Wish[] {
  const { style, budget, summer, christmas } = request;
  if (style !== 'balanced' && style !== 'long') return [];

  const fiveDayBudget = convertToWeek(budget, daysPerWeek, 5);
  const isLargeBudget = fiveDayBudget >= LARGE_BUDGET;
  return [
    {
      name: 'summer',
      isEnabled: summer ?? fiveDayBudget >= SUMMER_BUDGET,
      minDays: style === 'long' && isLargeBudget ? 21 : 14,
    },
    {
      name: 'christmas',
      isEnabled: christmas ?? (style === 'balanced' && isLargeBudget),
      minDays: 8,
    },
  ];
}

export function createWishMatcher(
  { days }: Timeline,
  range: DateRange,
  wishes: readonly Wish[],
): WishMatcher {
  const seasons = wishes.flatMap(({ name, minDays }, wishIndex) =>
    listYears(range).map((year) => ({
      bit: 1 << wishIndex,
      minDays,
      from: countDaysBetween(days[0].date, `${year}-${SEASONS[name].from}`),
      to: countDaysBetween(days[0].date, `${year}-${SEASONS[name].to}`),
    })),
  );
  return (fromDayIndex, toDayIndex) => {
    let mask = 0;
    for (const { bit, minDays, from, to } of seasons) {
      if (Math.min(to, toDayIndex) - Math.max(from, fromDayIndex) + 1 >= minDays) mask |= bit;
    }
    return mask;
  };
}

/** The mask of the wishes that booked leave or other days off already satisfy. */
export function matchExistingDaysOff({ workdays }: Timeline, matchWishes: WishMatcher): number {
  return workdays.reduce(
    (mask, { dayIndex, daysOffBefore }) =>
      mask | matchWishes(dayIndex - daysOffBefore, dayIndex - 1),
    0,
  );
}
