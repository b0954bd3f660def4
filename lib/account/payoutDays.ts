import type { Account } from './account';
import { calculateLedger, getLedgerYear } from './ledger';
import { getLaterDate, type IsoDate } from '../calendar/dates';
import { getNearestSupportedYear } from '../calendar/supportedYears';
import type { WorkCalendar } from '../calendar/workCalendar';
import { sumDays } from '../law/rounding';

export interface PayoutDays {
  date: IsoDate;
  remainingDays: number;
  plannedDays: number;
  lapsedDays: number;
}

/** The balance as it will stand on the last day of the employment, or today if none is set. */
export function getPayoutDays(
  account: Account,
  today: IsoDate,
  calendar?: WorkCalendar,
): PayoutDays {
  const lastDate = account.profile.endDate ?? today;
  const ledger = calculateLedger(account, getLaterDate(lastDate, today), calendar);
  const { remaining, planned } = getLedgerYear(ledger, getNearestSupportedYear(lastDate));
  return {
    date: lastDate,
    remainingDays: Math.max(0, remaining),
    // Planned days beyond the entitlement are no claim.
    plannedDays: Math.max(0, sumDays([planned, Math.min(0, remaining)])),
    lapsedDays: sumDays(ledger.map(({ lapsed }) => lapsed)),
  };
}
