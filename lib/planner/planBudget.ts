import type { DatedDays } from '../account/charges';
import { getLedgerYear, type Ledger } from '../account/ledger';
import { getYearRange, listYears, type DateRange } from '../calendar/dateRange';
import { sumDays } from '../law/rounding';

/** For each year of `range`, its unplanned days that are still valid, rounded down to half days. */
function listBalances(ledger: Ledger, range: DateRange): number[] {
  return listYears(range).map((year) => {
    const { ownBalance, carried } = getLedgerYear(ledger, year);
    const validCredits = carried.filter(({ deadline }) => deadline >= range.from);
    const balance = sumDays([ownBalance, ...validCredits.map(({ unused }) => unused)]);
    return Math.max(0, Math.floor(balance * 2) / 2);
  });
}

/** The balance of the first year in `range` that has at least one day. */
export function getAvailableBudget(ledger: Ledger, range: DateRange): number {
  return listBalances(ledger, range).find((balance) => balance >= 1) ?? 0;
}

/** For each New Year inside `range`, the most leave that the years before it can pay. */
export function listSpendingLimits(ledger: Ledger, range: DateRange): DatedDays[] {
  const balances = listBalances(ledger, range);
  return listYears(range)
    .slice(0, -1)
    .map((year, index) => ({
      date: getYearRange(year).to,
      days: sumDays(balances.slice(0, index + 1)),
    }));
}
