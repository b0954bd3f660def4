import {
  countChargedDaysByYear,
  getRequestedCost,
  isSickDate,
  type LeaveSpan,
  type YearCost,
} from './entryCost';
import type { CalendarDay, WorkCalendar } from '../calendar/workCalendar';
import { sumDays } from '../law/rounding';

export interface EntrySummary {
  costsByYear: YearCost[];
  /** Scheduled days that cost less than 1: holidays, eves and own days off. */
  reducedDays: CalendarDay[];
  sickDays: number;
  daysOutsideEmployment: number;
}

/** The cost of `span` and the reasons why it differs from its number of scheduled days. */
export function summarizeEntry(calendar: WorkCalendar, span: LeaveSpan): EntrySummary {
  const days = calendar.getDays(span);
  const sumRequested = (predicate: (day: CalendarDay) => boolean): number =>
    sumDays(days.filter(predicate).map((day) => getRequestedCost(span, day)));
  return {
    costsByYear: countChargedDaysByYear(calendar, [span]),
    reducedDays: days.filter((day) => day.isScheduled && day.cost < 1),
    sickDays: sumRequested((day) => day.isEmployed && isSickDate(span, day.date)),
    daysOutsideEmployment: sumRequested((day) => !day.isEmployed),
  };
}
