import type { LeaveEntry } from './leaveEntry';
import { hasOverlap } from '../calendar/dateRange';
import type { WorkCalendar } from '../calendar/workCalendar';

export type EntryProblem =
  | { id: 'noWorkingDays' | 'sickOutsideLeave' | 'outsideEmployment' }
  | { id: 'overlap'; conflict: LeaveEntry };

/** `entry` must have a valid range. An element of `entries` with the same id is ignored. */
export function findEntryProblem(
  calendar: WorkCalendar,
  entries: readonly LeaveEntry[],
  entry: LeaveEntry,
): EntryProblem | null {
  const conflict = entries.find((other) => other.id !== entry.id && hasOverlap(other, entry));
  if (conflict) return { id: 'overlap', conflict };
  if (calendar.getDays(entry).every((day) => day.cost === 0)) return { id: 'noWorkingDays' };
  if (!entry.sick.every((range) => hasOverlap(entry, range))) return { id: 'sickOutsideLeave' };
  return null;
}

/** Like `findEntryProblem`, but planner suggestions must also lie within the employment. */
export function findBookingProblem(
  calendar: WorkCalendar,
  entries: readonly LeaveEntry[],
  entry: LeaveEntry,
): EntryProblem | null {
  const isEmployed = calendar.getDays(entry).every((day) => day.isEmployed);
  return isEmployed ? findEntryProblem(calendar, entries, entry) : { id: 'outsideEmployment' };
}
