import { getChargedCost } from './entryCost';
import type { LeaveEntry } from './leaveEntry';
import { getYearRange, intersectRanges, sortByStart, type DateRange } from '../calendar/dateRange';
import type { IsoDate } from '../calendar/dates';
import type { WorkCalendar } from '../calendar/workCalendar';

export interface DatedDays {
  date: IsoDate;
  days: number;
}

/** The part of `entry` that lies in one year. */
export interface Charge extends DateRange {
  entry: LeaveEntry;
  days: number;
  chargedDates: DatedDays[];
}

/** Sorted by date. */
export function listCharges(
  calendar: WorkCalendar,
  entries: readonly LeaveEntry[],
  year: number,
): Charge[] {
  const yearRange = getYearRange(year);
  const charges: Charge[] = [];
  for (const entry of entries) {
    const range = intersectRanges(entry, yearRange);
    if (!range) continue;
    const chargedDates = calendar
      .getDays(range)
      .map((day) => ({ date: day.date, days: getChargedCost(entry, day) }));
    const days = chargedDates.reduce((sum, charged) => sum + charged.days, 0);
    charges.push({ from: range.from, to: range.to, entry, days, chargedDates });
  }
  return sortByStart(charges);
}
