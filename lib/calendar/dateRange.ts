import * as v from 'valibot';

import {
  addDays,
  buildDate,
  compareDates,
  countDaysInMonth,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getYear,
  isValidDate,
  type IsoDate,
} from './dates';

/** Both ends are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export const dateSchema = v.pipe(v.string(), v.check(isValidDate, 'Expected a YYYY-MM-DD date'));

export const dateRangeSchema = v.pipe(
  v.object({ from: dateSchema, to: dateSchema }),
  v.check((range) => range.from <= range.to, 'Expected from <= to'),
);

export function getYearRange(year: number): DateRange {
  return { from: buildDate(year, 1, 1), to: buildDate(year, 12, 31) };
}

export function getMonthRange(date: IsoDate): DateRange {
  const year = getYear(date);
  const month = getMonth(date);
  return {
    from: buildDate(year, month, 1),
    to: buildDate(year, month, countDaysInMonth(year, month)),
  };
}

export function containsDate(range: DateRange, date: IsoDate): boolean {
  return range.from <= date && date <= range.to;
}

export function containsRange(outer: DateRange, inner: DateRange): boolean {
  return containsDate(outer, inner.from) && containsDate(outer, inner.to);
}

export function isSameRange(a: DateRange, b: DateRange): boolean {
  return a.from === b.from && a.to === b.to;
}

export function hasOverlap(a: DateRange, b: DateRange): boolean {
  return a.from <= b.to && b.from <= a.to;
}

export function intersectRanges(a: DateRange, b: DateRange): DateRange | null {
  if (!hasOverlap(a, b)) return null;
  return { from: getLaterDate(a.from, b.from), to: getEarlierDate(a.to, b.to) };
}

export function listYears(range: DateRange): number[] {
  const years = [];
  for (let year = getYear(range.from); year <= getYear(range.to); year++) years.push(year);
  return years;
}

/** The whole calendar months that `range` touches. */
export function listMonths(range: DateRange): DateRange[] {
  const months = [];
  for (
    let month = getMonthRange(range.from);
    month.from <= range.to;
    month = getMonthRange(addDays(month.to, 1))
  ) {
    months.push(month);
  }
  return months;
}

export function sortByStart<Item extends { from: IsoDate }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => compareDates(a.from, b.from));
}
