import { getRequestedCost, isSickDate } from './entryCost';
import type { LeaveEntry, LeaveStatus } from './leaveEntry';
import { containsDate, hasOverlap, type DateRange } from '../calendar/dateRange';
import { addDays, type IsoDate } from '../calendar/dates';
import { getSchoolHolidays } from '../calendar/schoolHolidays';
import type { StateCode } from '../calendar/states';
import type { CalendarDay, WorkCalendar } from '../calendar/workCalendar';

export type MarkedDayKind = 'holiday' | 'suggested' | 'sick' | LeaveStatus;
export type DayKind = 'workday' | 'dayOff' | MarkedDayKind;

export function isMarkedKind(kind: DayKind): kind is MarkedDayKind {
  return kind !== 'workday' && kind !== 'dayOff';
}

export interface DayMark {
  day: CalendarDay;
  kind: DayKind;
  isHalf: boolean;
  /** Whether no work remains on this date. */
  isOff: boolean;
  isPreviousOff: boolean;
  isNextOff: boolean;
  isSchoolHoliday: boolean;
  isToday: boolean;
  entry: LeaveEntry | undefined;
}

export interface DayMarkSource {
  calendar: WorkCalendar;
  entries: readonly LeaveEntry[];
  schoolState: StateCode;
  today: IsoDate;
}

type DayClassification = Pick<DayMark, 'kind' | 'isHalf' | 'isOff' | 'entry'>;

function classifyDay(
  day: CalendarDay,
  entry: LeaveEntry | undefined,
  isSuggested: boolean,
): DayClassification {
  if (day.cost === 0)
    return { kind: day.holiday ? 'holiday' : 'dayOff', isHalf: false, isOff: true, entry };
  if (entry) {
    const cost = getRequestedCost(entry, day);
    const kind = isSickDate(entry, day.date) ? 'sick' : entry.status;
    return { kind, isHalf: cost < 1, isOff: cost === day.cost, entry };
  }
  if (isSuggested) return { kind: 'suggested', isHalf: day.cost < 1, isOff: true, entry };
  return { kind: 'workday', isHalf: false, isOff: false, entry };
}

/** What calendars and ribbons show for each date of `range`. */
export function listDayMarks(
  source: DayMarkSource,
  range: DateRange,
  suggestedDates: readonly IsoDate[] = [],
): DayMark[] {
  // One extra day at each end tells whether a run of days off continues beyond `range`.
  const paddedRange = { from: addDays(range.from, -1), to: addDays(range.to, 1) };
  const entries = source.entries.filter((entry) => hasOverlap(entry, paddedRange));
  const schoolHolidays = getSchoolHolidays(source.schoolState, range);
  const days = source.calendar.getDays(paddedRange);
  const classifications = days.map((day) =>
    classifyDay(
      day,
      entries.find((entry) => containsDate(entry, day.date)),
      suggestedDates.includes(day.date),
    ),
  );

  return days.slice(1, -1).map((day, index) => ({
    ...classifications[index + 1],
    day,
    isPreviousOff: classifications[index].isOff,
    isNextOff: classifications[index + 2].isOff,
    isSchoolHoliday: schoolHolidays.some((period) => containsDate(period, day.date)),
    isToday: day.date === source.today,
  }));
}
