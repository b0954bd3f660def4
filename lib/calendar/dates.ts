import dayjs from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

dayjs.extend(utcPlugin);

/** A calendar date as `YYYY-MM-DD`. String comparison equals chronological comparison. */
export type IsoDate = string;

const ISO_FORMAT = 'YYYY-MM-DD';
const ISO_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const MILLISECONDS_PER_DAY = 86_400_000;

const padTwoDigits = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

/** `month` is 1-based. The result is not validated; see `isValidDate`. */
export function buildDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export const getYear = (date: IsoDate): number => Number(date.slice(0, 4));
export const getMonth = (date: IsoDate): number => Number(date.slice(5, 7));
export const getDayOfMonth = (date: IsoDate): number => Number(date.slice(8, 10));

/** Months since January of the year 0, for month arithmetic. */
export const getMonthIndex = (date: IsoDate): number => getYear(date) * 12 + getMonth(date) - 1;

export function splitMonthIndex(monthIndex: number): { year: number; month: number } {
  return { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
}

/** Sunday is 0. */
export const getWeekday = (date: IsoDate): number => new Date(date).getUTCDay();

export const getEarlierDate = (a: IsoDate, b: IsoDate): IsoDate => (a < b ? a : b);
export const getLaterDate = (a: IsoDate, b: IsoDate): IsoDate => (a > b ? a : b);

export function compareDates(a: IsoDate, b: IsoDate): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function countDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month) - Date.UTC(year, month - 1)) / MILLISECONDS_PER_DAY;
}

export function isValidDate(text: string): boolean {
  if (!ISO_PATTERN.test(text)) return false;
  const day = getDayOfMonth(text);
  return day <= 28 || day <= countDaysInMonth(getYear(text), getMonth(text));
}

/** Uses UTC timestamps because it runs in loops, where a dayjs call costs 17 µs on Hermes. */
export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const result = new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
  return buildDate(result.getUTCFullYear(), result.getUTCMonth() + 1, result.getUTCDate());
}

/** Returns the last day of the target month if that month lacks the day number of `date`. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return dayjs.utc(date).add(monthCount, 'month').format(ISO_FORMAT);
}

/** Negative if `to` precedes `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** The date of `now` in the device's time zone. */
export function getLocalDate(now: Date): IsoDate {
  return dayjs(now).format(ISO_FORMAT);
}

export function getMillisecondsUntilMidnight(now: Date): number {
  return dayjs(now).add(1, 'day').startOf('day').diff(now);
}
