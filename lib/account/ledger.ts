import type { Account } from './account';
import { EMPTY_YEAR_END_BALANCE, type YearEndBalance } from './carryOver';
import { calculateLedgerYear, type LedgerYear } from './ledgerYear';
import type { Profile } from './profile';
import { getYearRange } from '../calendar/dateRange';
import { getYear, type IsoDate } from '../calendar/dates';
import { SUPPORTED_YEARS } from '../calendar/supportedYears';
import { createWorkCalendar, type WorkCalendar } from '../calendar/workCalendar';

/** One element per supported year, in ascending order. */
export type Ledger = LedgerYear[];

/** Whether `year` passes its balance on once it has ended. */
export function canCarryOver({ firstYear, endDate }: Profile, year: number): boolean {
  return year >= firstYear && (!endDate || getYear(endDate) > year);
}

function getYearEndBalance({ year, ownBalance, carried }: LedgerYear): YearEndBalance {
  const olderCredits = carried
    .filter(({ deadline }) => deadline > getYearRange(year).to)
    .map(({ unused, deadline }) => ({ days: unused, deadline }));
  return { ownDays: Math.max(0, ownBalance), olderCredits };
}

/** Derives every year's balance from the records, so that a correction affects all later years. */
export function calculateLedger(
  account: Account,
  today: IsoDate,
  calendar: WorkCalendar = createWorkCalendar(account.profile),
): Ledger {
  const ledger: Ledger = [];
  let previous = EMPTY_YEAR_END_BALANCE;
  for (const year of SUPPORTED_YEARS) {
    const ledgerYear = calculateLedgerYear({ account, calendar, today }, year, previous);
    ledger.push(ledgerYear);
    const isCarried = year < getYear(today) && canCarryOver(account.profile, year);
    previous = isCarried ? getYearEndBalance(ledgerYear) : EMPTY_YEAR_END_BALANCE;
  }
  return ledger;
}

/** `year` must be a supported year. */
export function getLedgerYear(ledger: Ledger, year: number): LedgerYear {
  return ledger[SUPPORTED_YEARS.indexOf(year)];
}

// Stable alias for external callers; see docs/architecture.md.
export { calculateLedger as ledger };
