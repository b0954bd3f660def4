import { intersectRanges, type DateRange } from '../calendar/dateRange';
import { addDays, getLaterDate } from '../calendar/dates';
import { getLastKnownSchoolDate, getSchoolHolidays } from '../calendar/schoolHolidays';
import type { StateCode } from '../calendar/states';

export const SCHOOL_FILTERS = ['any', 'only', 'avoid'] as const;
export type SchoolFilter = (typeof SCHOOL_FILTERS)[number];

function invertRanges(sortedRanges: readonly DateRange[], bounds: DateRange): DateRange[] {
  const gaps: DateRange[] = [];
  let from = bounds.from;
  for (const range of sortedRanges) {
    gaps.push({ from, to: addDays(range.from, -1) });
    from = getLaterDate(from, addDays(range.to, 1));
  }
  return [...gaps, { from, to: bounds.to }].filter((gap) => gap.from <= gap.to);
}

/**
 * The parts of `range` that `filter` excludes. Dates without school data satisfy neither filter.
 */
export function listSchoolBlocks(
  filter: SchoolFilter,
  state: StateCode,
  range: DateRange,
): DateRange[] {
  if (filter === 'any') return [];
  const holidays = getSchoolHolidays(state, range);
  if (filter === 'only') return invertRanges(holidays, range);
  const unknown = intersectRanges(range, {
    from: addDays(getLastKnownSchoolDate(state), 1),
    to: range.to,
  });
  return unknown ? [...holidays, unknown] : holidays;
}
