import type { Break } from './breaks';
import { countChargedDays } from '../account/entryCost';
import { createEntry, type LeaveEntry } from '../account/leaveEntry';
import { hasOverlap, type DateRange } from '../calendar/dateRange';
import type { WorkCalendar } from '../calendar/workCalendar';

/**
 * The fewest planned entries that cover the leave dates of `breaks` without overlapping `booked`.
 */
export function createBreakEntries(
  calendar: WorkCalendar,
  breaks: readonly Break[],
  booked: readonly DateRange[],
  createId: () => string,
): LeaveEntry[] {
  const canJoin = (range: DateRange): boolean =>
    calendar
      .getDays(range)
      .slice(1, -1)
      .every((day) => day.cost === 0) && !booked.some((entry) => hasOverlap(entry, range));

  const ranges: DateRange[] = [];
  for (const date of [...new Set(breaks.flatMap((item) => item.leaveDates))].sort()) {
    const previous = ranges.at(-1);
    if (previous && canJoin({ from: previous.to, to: date })) previous.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges.map((range) =>
    createEntry({ id: createId(), ...range, days: countChargedDays(calendar, range) }),
  );
}
