import { listYears, type DateRange } from './dateRange';
import { getEarlierDate, getLaterDate, getYear, type IsoDate } from './dates';

export const SUPPORTED_RANGE: DateRange = { from: '2026-01-01', to: '2030-12-31' };
export const SUPPORTED_YEARS = listYears(SUPPORTED_RANGE);

export function isSupportedYear(year: number): boolean {
  return SUPPORTED_YEARS.includes(year);
}

export function getNearestSupportedDate(date: IsoDate): IsoDate {
  return getEarlierDate(getLaterDate(date, SUPPORTED_RANGE.from), SUPPORTED_RANGE.to);
}

export function getNearestSupportedYear(date: IsoDate): number {
  return getYear(getNearestSupportedDate(date));
}
