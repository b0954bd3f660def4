import { getMonthRange, type DateRange } from '../calendar/dateRange';
import {
  addDays,
  buildDate,
  countDaysInMonth,
  getDayOfMonth,
  getMonth,
  getMonthIndex,
  getYear,
  isValidDate,
  splitMonthIndex,
  type IsoDate,
} from '../calendar/dates';

/**
 * §§ 187(2), 188(2) and (3) BGB: the day before the same day number `monthCount` months later,
 * or the last day of that month if it lacks the number.
 */
export function getPeriodEnd(startDate: IsoDate, monthCount: number): IsoDate {
  const { year, month } = splitMonthIndex(getMonthIndex(startDate) + monthCount);
  const sameDayNumber = buildDate(year, month, getDayOfMonth(startDate));
  return isValidDate(sameDayNumber) ? addDays(sameDayNumber, -1) : getMonthRange(sameDayNumber).to;
}

/** Whole months counted from `from`, not calendar months. */
export function countFullMonths({ from, to }: DateRange): number {
  let monthCount = Math.max(0, getMonthIndex(to) - getMonthIndex(from) + 1);
  while (monthCount > 0 && getPeriodEnd(from, monthCount) > to) monthCount--;
  return monthCount;
}

/** Calendar months, with a partial month weighted by its days: 1 January to 15 April is 3.5. */
export function countWeightedMonths({ from, to }: DateRange): number {
  const getMonthLength = (date: IsoDate): number => countDaysInMonth(getYear(date), getMonth(date));
  const startFraction = (getDayOfMonth(from) - 1) / getMonthLength(from);
  const endFraction = getDayOfMonth(to) / getMonthLength(to);
  return getMonthIndex(to) - getMonthIndex(from) + endFraction - startFraction;
}
