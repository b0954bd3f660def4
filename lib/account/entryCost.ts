import { containsDate, type DateRange } from '../calendar/dateRange';
import { getYear, type IsoDate } from '../calendar/dates';
import type { CalendarDay, WorkCalendar } from '../calendar/workCalendar';

/** The fields of a leave entry that determine its cost. */
export interface LeaveSpan extends DateRange {
  halfFirst?: boolean;
  halfLast?: boolean;
  sick?: readonly DateRange[];
}

export interface YearCost {
  year: number;
  days: number;
}

export function isSickDate(span: LeaveSpan, date: IsoDate): boolean {
  return span.sick?.some((range) => containsDate(range, date)) ?? false;
}

/** The part of `day` that `span` frees, regardless of illness and employment. */
export function getRequestedCost(span: LeaveSpan, day: CalendarDay): number {
  const isHalfDay =
    (span.halfFirst && day.date === span.from) || (span.halfLast && day.date === span.to);
  return isHalfDay ? Math.min(0.5, day.cost) : day.cost;
}

/** Certified illness (§ 9 BUrlG) and dates outside the employment are not charged. */
export function getChargedCost(span: LeaveSpan, day: CalendarDay): number {
  return day.isEmployed && !isSickDate(span, day.date) ? getRequestedCost(span, day) : 0;
}

export function countChargedDays(calendar: WorkCalendar, span: LeaveSpan): number {
  return calendar.getDays(span).reduce((sum, day) => sum + getChargedCost(span, day), 0);
}

/** One element per year that `spans` charge, in the order of `spans`. */
export function countChargedDaysByYear(
  calendar: WorkCalendar,
  spans: readonly LeaveSpan[],
): YearCost[] {
  const daysByYear = new Map<number, number>();
  for (const span of spans) {
    for (const day of calendar.getDays(span)) {
      const year = getYear(day.date);
      daysByYear.set(year, (daysByYear.get(year) ?? 0) + getChargedCost(span, day));
    }
  }
  return [...daysByYear].map(([year, days]) => ({ year, days })).filter(({ days }) => days > 0);
}
