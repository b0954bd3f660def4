import type { DayMark } from '@/lib/account/dayMarks';
import { getWeekday } from '@/lib/calendar/dates';
import { WEEKDAYS_FROM_MONDAY } from '@/lib/calendar/weekdays';

export interface Week {
  marks: DayMark[];
  /** The column of the first mark; Monday is 0. */
  startColumn: number;
}

export function splitIntoWeeks(monthMarks: readonly DayMark[]): Week[] {
  const firstColumn = WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(monthMarks[0].day.date));
  const weeks = [{ marks: monthMarks.slice(0, 7 - firstColumn), startColumn: firstColumn }];
  for (let index = 7 - firstColumn; index < monthMarks.length; index += 7) {
    weeks.push({ marks: monthMarks.slice(index, index + 7), startColumn: 0 });
  }
  return weeks;
}
