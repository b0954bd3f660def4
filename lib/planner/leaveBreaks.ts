import { createBreak, type Break } from './breaks';
import { createTimeline } from './timeline';
import { getRequestedCost, type LeaveSpan } from '../account/entryCost';
import { hasOverlap, sortByStart } from '../calendar/dateRange';
import { addDays, type IsoDate } from '../calendar/dates';
import { findRuns } from '../calendar/runs';
import type { WorkCalendar } from '../calendar/workCalendar';

/** A break can outlast its last entry by a weekend and holidays; this bounds the look-back. */
const MAX_TRAILING_DAYS_OFF = 14;

/** The breaks that `spans` produce. Elements of `booked` that overlap `spans` are ignored. */
export function findLeaveBreaks(
  calendar: WorkCalendar,
  spans: readonly LeaveSpan[],
  booked: readonly LeaveSpan[],
): Break[] {
  const leaveDates = sortByStart(spans).flatMap((span) =>
    calendar
      .getDays(span)
      .filter((day) => day.cost > 0 && getRequestedCost(span, day) === day.cost)
      .map((day) => day.date),
  );
  if (leaveDates.length === 0) return [];

  const timeline = createTimeline(calendar, {
    from: leaveDates[0],
    to: leaveDates[leaveDates.length - 1],
    booked: booked.filter((other) => !spans.some((span) => hasOverlap(span, other))),
  });
  const leaveDateSet = new Set(leaveDates);
  const isLeave = timeline.workdays.map(({ date }) => leaveDateSet.has(date));
  return findRuns(isLeave).map(({ start, end }) => createBreak(timeline, start, end - 1));
}

/** The current or next break of the booked `entries`. */
export function findNextBreak(
  calendar: WorkCalendar,
  entries: readonly LeaveSpan[],
  today: IsoDate,
): Break | undefined {
  const earliestEnd = addDays(today, -MAX_TRAILING_DAYS_OFF);
  for (const entry of sortByStart(entries.filter(({ to }) => to >= earliestEnd))) {
    const nextBreak = findLeaveBreaks(calendar, [entry], entries).find(({ to }) => to >= today);
    if (nextBreak) return nextBreak;
  }
  return undefined;
}
