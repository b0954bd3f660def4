import type { Timeline } from './timeline';
import type { DateRange } from '../calendar/dateRange';
import type { IsoDate } from '../calendar/dates';
import type { HolidayName } from '../calendar/holidayRules';
import type { CalendarDay } from '../calendar/workCalendar';
import type { EveName } from '../calendar/workPattern';

/** A holiday on a scheduled workday, or 24 or 31 December. */
export interface Occasion {
  date: IsoDate;
  name: HolidayName | EveName;
}

/** A maximal run of consecutive days off that contains new leave. */
export interface Break extends DateRange {
  leaveDates: IsoDate[];
  cost: number;
  daysOff: number;
  occasions: Occasion[];
  includesBookedLeave: boolean;
}

export interface BreakTotals {
  cost: number;
  daysOff: number;
  longestBreak: number;
  includesBookedLeave: boolean;
}

function listOccasions(days: readonly CalendarDay[]): Occasion[] {
  const occasions: Occasion[] = [];
  for (const { date, eve, holiday, isScheduled } of days) {
    const name = eve ?? (isScheduled ? holiday?.name : undefined);
    if (name) occasions.push({ date, name });
  }
  return occasions;
}

/** The break that results from leave on the workdays `firstIndex` to `lastIndex`, inclusive. */
export function createBreak(
  { days, workdays }: Timeline,
  firstIndex: number,
  lastIndex: number,
): Break {
  const leave = workdays.slice(firstIndex, lastIndex + 1);
  const daysOff = days.slice(
    workdays[firstIndex - 1].dayIndex + 1,
    workdays[lastIndex + 1].dayIndex,
  );
  return {
    from: daysOff[0].date,
    to: daysOff[daysOff.length - 1].date,
    leaveDates: leave.map((workday) => workday.date),
    cost: leave.reduce((sum, workday) => sum + workday.cost, 0),
    daysOff: daysOff.length,
    occasions: listOccasions(daysOff),
    includesBookedLeave: workdays
      .slice(firstIndex, lastIndex + 2)
      .some((workday) => workday.hasBookedLeaveBefore),
  };
}

/** From the first to the last leave date. */
export function getLeaveRange({ leaveDates }: Break): DateRange {
  return { from: leaveDates[0], to: leaveDates[leaveDates.length - 1] };
}

export function getBreakKey(item: Break): string {
  const { from, to } = getLeaveRange(item);
  return `${from}/${to}`;
}

/** Days off per leave day. */
export function getRatio({ cost, daysOff }: Pick<Break, 'cost' | 'daysOff'>): number {
  return cost > 0 ? daysOff / cost : 0;
}

export function sumBreaks(breaks: readonly Break[]): BreakTotals {
  return {
    cost: breaks.reduce((sum, item) => sum + item.cost, 0),
    daysOff: breaks.reduce((sum, item) => sum + item.daysOff, 0),
    longestBreak: Math.max(0, ...breaks.map((item) => item.daysOff)),
    includesBookedLeave: breaks.some((item) => item.includesBookedLeave),
  };
}
