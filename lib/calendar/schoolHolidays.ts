import { hasOverlap, listYears, sortByStart, type DateRange } from './dateRange';
import { getYear, type IsoDate } from './dates';
import { getRepentanceDay } from './holidayRules';
import { SCHOOL_HOLIDAY_TABLE, type SchoolHolidayKind } from './schoolHolidayTable';
import type { StateCode } from './states';

export interface SchoolHoliday extends DateRange {
  kind: SchoolHolidayKind;
}

function parsePeriod(text: string, year: number): DateRange {
  const [from, to = from] = text.split('/');
  return { from: `${year}-${from}`, to: `${to < from ? year + 1 : year}-${to}` };
}

function listPeriodsStartingIn(state: StateCode, year: number): SchoolHoliday[] {
  const row = Object.entries(SCHOOL_HOLIDAY_TABLE[state][year] ?? {}) as [
    SchoolHolidayKind,
    string,
  ][];
  return row.flatMap(([kind, periods]) =>
    periods.split(' ').map((period) => ({ kind, ...parsePeriod(period, year) })),
  );
}

/** The table has no data for `state` after this date, which does not imply term time. */
export function getLastKnownSchoolDate(state: StateCode): IsoDate {
  const lastYear = Math.max(...Object.keys(SCHOOL_HOLIDAY_TABLE[state]).map(Number));
  const periods = sortByStart(listPeriodsStartingIn(state, lastYear));
  return periods[periods.length - 1].to;
}

/** Bavarian schools close on Repentance Day, although it is a workday there. */
function listComputedPeriods(state: StateCode, year: number): SchoolHoliday[] {
  if (state !== 'DE-BY') return [];
  const date = getRepentanceDay(year);
  return [{ kind: 'freeDay', from: date, to: date }];
}

/** The known periods that overlap `range`, uncut and sorted by start. */
export function getSchoolHolidays(state: StateCode, range: DateRange): SchoolHoliday[] {
  const periods = [getYear(range.from) - 1, ...listYears(range)].flatMap((year) => [
    ...listPeriodsStartingIn(state, year),
    ...listComputedPeriods(state, year),
  ]);
  return sortByStart(periods.filter((period) => hasOverlap(period, range)));
}
