import type { LeaveCredit } from './allocation';
import type { LedgerYear } from './ledgerYear';
import { countDaysBetween, getYear, type IsoDate } from '../calendar/dates';

export const FIRST_WARNING_DAYS = 30;
export const FINAL_WARNING_DAYS = 7;

export type ExpiryStage = 'covered' | 'early' | 'soon' | 'urgent';

export interface Expiry {
  /** Days that no entry up to `deadline` covers. */
  days: number;
  deadline: IsoDate;
  daysUntilDeadline: number;
  stage: ExpiryStage;
}

function getExpiryStage(days: number, daysUntilDeadline: number): ExpiryStage {
  if (days === 0) return 'covered';
  if (daysUntilDeadline <= FINAL_WARNING_DAYS) return 'urgent';
  return daysUntilDeadline <= FIRST_WARNING_DAYS ? 'soon' : 'early';
}

export function createExpiry(days: number, deadline: IsoDate, today: IsoDate): Expiry {
  const daysUntilDeadline = countDaysBetween(today, deadline);
  return { days, deadline, daysUntilDeadline, stage: getExpiryStage(days, daysUntilDeadline) };
}

/** The deadlines of carried days that are still ahead, from 1 January of the ledger year. */
export function listCarryExpiries({ year, carried }: LedgerYear, today: IsoDate): Expiry[] {
  if (year !== getYear(today)) return [];
  return carried
    .filter(({ status }) => status === 'expiring')
    .map(({ unused, deadline }) => createExpiry(unused, deadline, today));
}

export function listLapses({ carried }: LedgerYear): LeaveCredit[] {
  return carried
    .filter(({ status, unused }) => status === 'lapsed' && unused > 0)
    .map(({ unused, deadline }) => ({ days: unused, deadline }));
}
