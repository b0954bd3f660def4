import { getYearRange, type DateRange } from '../calendar/dateRange';
import { addDays, addMonths, getMonth, getYear, type IsoDate } from '../calendar/dates';
import { getNearestSupportedDate } from '../calendar/supportedYears';

const OCTOBER = 10;

/** From `today` to the end of the year; from October, the next twelve months. */
export function getDefaultRange(today: IsoDate): DateRange {
  const from = getNearestSupportedDate(today);
  const to =
    getMonth(from) < OCTOBER ? getYearRange(getYear(from)).to : addDays(addMonths(from, 12), -1);
  return { from, to: getNearestSupportedDate(to) };
}
