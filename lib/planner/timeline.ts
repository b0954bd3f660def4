import { getRequestedCost, type LeaveSpan } from '../account/entryCost';
import { containsDate, hasOverlap, type DateRange } from '../calendar/dateRange';
import { addDays, type IsoDate } from '../calendar/dates';
import type { CalendarDay, WorkCalendar } from '../calendar/workCalendar';

export interface SearchScope extends DateRange {
  booked?: readonly LeaveSpan[];
  /** Ranges in which no new leave may be placed. */
  blocked?: readonly DateRange[];
}

/** A date on which work remains after booked leave. */
export interface Workday {
  date: IsoDate;
  /** Index into `Timeline.days`. */
  dayIndex: number;
  cost: number;
  isBookable: boolean;
  /** The following three fields describe the run of days off directly before this workday. */
  daysOffBefore: number;
  hasHolidayBefore: boolean;
  hasBookedLeaveBefore: boolean;
}

/** The first and last workday are sentinels: they lie outside the scope and are not bookable. */
export interface Timeline {
  days: CalendarDay[];
  workdays: Workday[];
}

function hasWork(day: CalendarDay, booking: LeaveSpan | undefined): boolean {
  return day.cost > (booking ? getRequestedCost(booking, day) : 0);
}

function findAdjacentWorkday(
  calendar: WorkCalendar,
  booked: readonly LeaveSpan[],
  start: IsoDate,
  direction: 1 | -1,
): IsoDate {
  const findBooking = (date: IsoDate): LeaveSpan | undefined =>
    booked.find((span) => containsDate(span, date));
  let date = addDays(start, direction);
  while (!hasWork(calendar.getDay(date), findBooking(date))) date = addDays(date, direction);
  return date;
}

function mapRangesByDate<Range extends DateRange>(
  calendar: WorkCalendar,
  ranges: readonly Range[],
  bounds: DateRange,
): Map<IsoDate, Range> {
  const rangesByDate = new Map<IsoDate, Range>();
  for (const range of ranges.filter((candidate) => hasOverlap(candidate, bounds))) {
    for (const { date } of calendar.getDays(range)) rangesByDate.set(date, range);
  }
  return rangesByDate;
}

export function createTimeline(calendar: WorkCalendar, scope: SearchScope): Timeline {
  const { booked = [], blocked = [] } = scope;
  const bounds = {
    from: findAdjacentWorkday(calendar, booked, scope.from, -1),
    to: findAdjacentWorkday(calendar, booked, scope.to, 1),
  };
  const bookingsByDate = mapRangesByDate(calendar, booked, bounds);
  const blocksByDate = mapRangesByDate(calendar, blocked, bounds);
  const days = calendar.getDays(bounds);
  const workdays: Workday[] = [];
  let daysOffBefore = 0;
  let hasHolidayBefore = false;
  let hasBookedLeaveBefore = false;

  days.forEach((day, dayIndex) => {
    const { date, cost } = day;
    const booking = bookingsByDate.get(date);
    if (hasWork(day, booking)) {
      const isBookable =
        day.isEmployed && !booking && containsDate(scope, date) && !blocksByDate.has(date);
      workdays.push({
        date,
        dayIndex,
        cost,
        isBookable,
        daysOffBefore,
        hasHolidayBefore,
        hasBookedLeaveBefore,
      });
      daysOffBefore = 0;
      hasHolidayBefore = false;
      hasBookedLeaveBefore = false;
    } else {
      daysOffBefore++;
      hasHolidayBefore ||= day.isScheduled && day.holiday !== undefined;
      hasBookedLeaveBefore ||= booking !== undefined;
    }
  });
  return { days, workdays };
}
