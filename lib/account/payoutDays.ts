import { getLedgerYear, type Ledger } from './ledger';
import type { IsoDate } from '../calendar/dates';
import { getNearestSupportedYear } from '../calendar/supportedYears';
import { sumDays } from '../law/rounding';

export interface PayoutDays {
  remainingDays: number;
  plannedDays: number;
  lapsedDays: number;
}

/** The days that the account can offer for payout if the employment ends in the year of `lastDate`. */
export function getPayoutDays(ledger: Ledger, lastDate: IsoDate): PayoutDays {
  const lastYear = getNearestSupportedYear(lastDate);
  const { remaining, planned, carried } = getLedgerYear(ledger, lastYear);
  const lapsingDays = carried
    .filter(({ status, deadline }) => status === 'expiring' && deadline < lastDate)
    .map(({ unused }) => unused);
  const balance = sumDays([remaining, -sumDays(lapsingDays)]);
  const lapsedByYear = ledger.filter(({ year }) => year <= lastYear).map(({ lapsed }) => lapsed);
  return {
    remainingDays: Math.max(0, balance),
    // Planned days beyond the entitlement are no claim.
    plannedDays: Math.max(0, sumDays([planned, Math.min(0, balance)])),
    lapsedDays: sumDays([...lapsedByYear, ...lapsingDays]),
  };
}
