import type { DateRange } from './dateRange';
import {
  buildDate,
  countDaysInMonth,
  getDayOfMonth,
  getMonthIndex,
  getWeekday,
  splitMonthIndex,
  type IsoDate,
} from './dates';
import { getHolidays, type Holiday } from './holidays';
import { memoizeByKey } from '../memoizeByKey';
import {
  findChangeInForce,
  type DayCost,
  type EveName,
  type WorkPattern,
  type WorkTerms,
} from './workPattern';

export interface CalendarDay {
  date: IsoDate;
  /** The working week in force on `date`. */
  workdays: readonly number[];
  /** Whether the weekday is in `workdays`, regardless of holidays. */
  isScheduled: boolean;
  isEmployed: boolean;
  holiday: Holiday | undefined;
  eve: EveName | undefined;
  ownDayOffName: string | undefined;
  cost: DayCost;
}

export interface WorkCalendar {
  getDay: (date: IsoDate) => CalendarDay;
  getDays: (range: DateRange) => CalendarDay[];
}

const EVES_BY_DECEMBER_DAY: Partial<Record<number, EveName>> = {
  24: 'christmasEve',
  31: 'newYearsEve',
};

function getWorkTerms(pattern: WorkPattern, date: IsoDate): WorkTerms {
  return (pattern.changes && findChangeInForce(pattern.changes, date)) ?? pattern;
}

/** A holiday counts only if the terms that grant it are in force on its date. */
function mapHolidaysByDate(pattern: WorkPattern, year: number): Map<IsoDate, Holiday> {
  const holidays = [pattern, ...(pattern.changes ?? [])].flatMap((terms) =>
    getHolidays(terms.state, year, terms.localHolidays ?? pattern.localHolidays).filter(
      (holiday) => getWorkTerms(pattern, holiday.date) === terms,
    ),
  );
  return new Map(holidays.map((holiday) => [holiday.date, holiday]));
}

/** The single source of what a date is and costs. Each month is resolved once, on first access. */
export function createWorkCalendar(pattern: WorkPattern): WorkCalendar {
  const ownDayOffNames = new Map(pattern.ownDaysOff?.map(({ date, name }) => [date, name]));
  const getHolidaysByDate = memoizeByKey((year: number) => mapHolidaysByDate(pattern, year));

  const getMonthDays = memoizeByKey((monthIndex: number) => {
    const { year, month } = splitMonthIndex(monthIndex);
    const holidays = getHolidaysByDate(year);
    const firstWeekday = getWeekday(buildDate(year, month, 1));
    const dayCount = countDaysInMonth(year, month);
    const days: CalendarDay[] = [];

    for (let dayOfMonth = 1; dayOfMonth <= dayCount; dayOfMonth++) {
      const date = buildDate(year, month, dayOfMonth);
      const { workdays } = getWorkTerms(pattern, date);
      const isScheduled = workdays.includes((firstWeekday + dayOfMonth - 1) % 7);
      const isEmployed = (pattern.startDate ?? date) <= date && date <= (pattern.endDate ?? date);
      const holiday = holidays.get(date);
      const eve = month === 12 ? EVES_BY_DECEMBER_DAY[dayOfMonth] : undefined;
      const ownDayOffName = ownDayOffNames.get(date);
      const isWorkday = isScheduled && !holiday && ownDayOffName === undefined;
      const workdayCost = eve ? (pattern[eve] ?? 1) : 1;
      const cost = isWorkday ? workdayCost : 0;
      days.push({ date, workdays, isScheduled, isEmployed, holiday, eve, ownDayOffName, cost });
    }
    return days;
  });

  return {
    getDay: (date) => getMonthDays(getMonthIndex(date))[getDayOfMonth(date) - 1],

    getDays({ from, to }) {
      const firstMonthIndex = getMonthIndex(from);
      const lastMonthIndex = getMonthIndex(to);
      const days: CalendarDay[] = [];
      for (let monthIndex = firstMonthIndex; monthIndex <= lastMonthIndex; monthIndex++) {
        const start = monthIndex === firstMonthIndex ? getDayOfMonth(from) - 1 : 0;
        const end = monthIndex === lastMonthIndex ? getDayOfMonth(to) : undefined;
        days.push(...getMonthDays(monthIndex).slice(start, end));
      }
      return days;
    },
  };
}

// Stable alias for external callers; see docs/architecture.md.
export { createWorkCalendar as workCalendar };
