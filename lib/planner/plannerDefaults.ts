import { getLedgerYear, type Ledger } from '../account/ledger';
import { getYearRange, listYears, type DateRange } from '../calendar/dateRange';
import { addDays, addMonths, getMonth, getYear, type IsoDate } from '../calendar/dates';
import { getNearestSupportedDate } from '../calendar/supportedYears';
import { sumDays } from '../law/rounding';

const OCTOBER = 10;

/** From `today` to the end of the year; from October, the next twelve months. */
export function getDefaultRange(today: IsoDate): DateRange {
  const from = getNearestSupportedDate(today);
  const to =
    getMonth(from) < OCTOBER ? getYearRange(getYear(from)).to : addDays(addMonths(from, 12), -1);
  return { from, to: getNearestSupportedDate(to) };
}

/** The bookable balance of the first year in `range` that has one, rounded down to half days. */
export function getAvailableBudget(ledger: Ledger, range: DateRange | null): number {
  if (!range) return 0;
  const balances = listYears(range).map((year) => {
    const { ownBalance, carried } = getLedgerYear(ledger, year);
    const usableCredits = carried.filter(({ deadline }) => deadline >= range.from);
    return Math.floor(sumDays([ownBalance, ...usableCredits.map(({ unused }) => unused)]) * 2) / 2;
  });
  return balances.find((balance) => balance >= 1) ?? 0;
}
