import { listYears, type DateRange } from './dateRange';
import {
  buildDate,
  countDaysInMonth,
  getDayOfMonth,
  getMonth,
  getWeekday,
  getYear,
  type IsoDate,
} from './dates';
import { getHolidays, type Holiday } from './holidays';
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

interface ResolvedYear {
  days: CalendarDay[];
  /** Index into `days` of the first day of each month. */
  monthOffsets: number[];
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

function resolveYear(pattern: WorkPattern, year: number): ResolvedYear {
  const holidays = mapHolidaysByDate(pattern, year);
  const ownDayOffNames = new Map(pattern.ownDaysOff?.map(({ date, name }) => [date, name]));
  const firstWeekday = getWeekday(buildDate(year, 1, 1));
  const days: CalendarDay[] = [];
  const monthOffsets: number[] = [];

  for (let month = 1; month <= 12; month++) {
    monthOffsets.push(days.length);
    const dayCount = countDaysInMonth(year, month);
    for (let dayOfMonth = 1; dayOfMonth <= dayCount; dayOfMonth++) {
      const date = buildDate(year, month, dayOfMonth);
      const { workdays } = getWorkTerms(pattern, date);
      const isScheduled = workdays.includes((firstWeekday + days.length) % 7);
      const isEmployed = (pattern.startDate ?? date) <= date && date <= (pattern.endDate ?? date);
      const holiday = holidays.get(date);
      const eve = month === 12 ? EVES_BY_DECEMBER_DAY[dayOfMonth] : undefined;
      const ownDayOffName = ownDayOffNames.get(date);
      const isWorkday = isScheduled && !holiday && ownDayOffName === undefined;
      const workdayCost = eve ? (pattern[eve] ?? 1) : 1;
      const cost = isWorkday ? workdayCost : 0;
      days.push({ date, workdays, isScheduled, isEmployed, holiday, eve, ownDayOffName, cost });
    }
  }
  return { days, monthOffsets };
}

function getDayIndex({ monthOffsets }: ResolvedYear, date: IsoDate): number {
  return monthOffsets[getMonth(date) - 1] + getDayOfMonth(date) - 1;
}

/** The single source of what a date is and costs. Each year is resolved once, on first access. */
export function createWorkCalendar(pattern: WorkPattern): WorkCalendar {
  const cache = new Map<number, ResolvedYear>();

  function getResolvedYear(year: number): ResolvedYear {
    const resolved = cache.get(year) ?? resolveYear(pattern, year);
    cache.set(year, resolved);
    return resolved;
  }

  return {
    getDay(date) {
      const resolved = getResolvedYear(getYear(date));
      return resolved.days[getDayIndex(resolved, date)];
    },
    getDays(range) {
      return listYears(range).flatMap((year) => {
        const resolved = getResolvedYear(year);
        const start = year === getYear(range.from) ? getDayIndex(resolved, range.from) : 0;
        const end = year === getYear(range.to) ? getDayIndex(resolved, range.to) + 1 : undefined;
        return resolved.days.slice(start, end);
      });
    },
  };
}

// Stable alias for external callers; see docs/architecture.md.
export { createWorkCalendar as workCalendar };
