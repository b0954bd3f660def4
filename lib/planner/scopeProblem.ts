import { createTimeline, type SearchScope } from './timeline';
import type { WorkCalendar } from '../calendar/workCalendar';

export type ScopeProblem = 'outsideEmployment' | 'noWorkdays' | 'allBlocked';

/** Why no leave can be placed in `scope` at any budget, or null if some can. */
export function findScopeProblem(calendar: WorkCalendar, scope: SearchScope): ScopeProblem | null {
  const hasBookableDay = (candidate: SearchScope): boolean =>
    createTimeline(calendar, candidate).workdays.some((workday) => workday.isBookable);
  if (hasBookableDay(scope)) return null;
  if (hasBookableDay({ ...scope, blocked: [] })) return 'allBlocked';
  return calendar.getDays(scope).some((day) => day.isEmployed) ? 'noWorkdays' : 'outsideEmployment';
}
