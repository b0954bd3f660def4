import type { LeaveCredit } from './allocation';
import { isSickDate, type LeaveSpan } from './entryCost';
import { getStatutoryDeadline, type LeaveYear } from './leaveYear';
import { getYearRange } from '../calendar/dateRange';
import { getLaterDate, type IsoDate } from '../calendar/dates';
import { sumDays } from '../law/rounding';

/** What a finished year passes to the next. */
export interface YearEndBalance {
  ownDays: number;
  /** Carried days whose deadline lies beyond the finished year. */
  olderCredits: LeaveCredit[];
}

/**
 * `expiring`: the deadline is still ahead in that year. `valid`: it does not apply in that year.
 */
export type CarryStatus = 'lapsed' | 'expiring' | 'valid';

export const EMPTY_YEAR_END_BALANCE: YearEndBalance = { ownDays: 0, olderCredits: [] };

/** Certified illness on 31 March extends that deadline once, to 15 months (BAG 9 AZR 353/10). */
function getCarryDeadline(
  { year, carryExpiry }: LeaveYear,
  entries: readonly LeaveSpan[],
): IsoDate {
  const statutory = getStatutoryDeadline(year);
  if (carryExpiry && carryExpiry !== statutory) return carryExpiry;
  return entries.some((entry) => isSickDate(entry, statutory))
    ? getStatutoryDeadline(year + 1)
    : statutory;
}

function mergeByDeadline(credits: readonly LeaveCredit[]): LeaveCredit[] {
  const deadlines = [...new Set(credits.map((credit) => credit.deadline))].sort();
  return deadlines
    .map((deadline) => ({
      deadline,
      days: sumDays(
        credits.filter((credit) => credit.deadline === deadline).map(({ days }) => days),
      ),
    }))
    .filter((credit) => credit.days > 0);
}

/**
 * The days carried into `typed.year`, sorted by deadline. A typed total replaces the sum of
 * `previous`.
 */
export function listCarriedCredits(
  previous: YearEndBalance,
  typed: LeaveYear,
  entries: readonly LeaveSpan[],
): LeaveCredit[] {
  const { ownDays, olderCredits } = previous;
  let unassignedDays =
    typed.carriedOver ?? sumDays([ownDays, ...olderCredits.map(({ days }) => days)]);
  const credits: LeaveCredit[] = [];
  for (const older of olderCredits) {
    const days = Math.min(older.days, unassignedDays);
    // A typed deadline can extend an older credit but never shortens it.
    credits.push({
      days,
      deadline: getLaterDate(older.deadline, typed.carryExpiry ?? older.deadline),
    });
    unassignedDays -= days;
  }
  return mergeByDeadline([
    ...credits,
    { days: unassignedDays, deadline: getCarryDeadline(typed, entries) },
  ]);
}

export function getCarryStatus(
  deadline: IsoDate,
  context: { year: number; today: IsoDate; endDate: IsoDate | null },
): CarryStatus {
  const { year, today, endDate } = context;
  // § 7(4) BUrlG: days that are valid when the employment ends are paid out and do not lapse.
  if (deadline > getYearRange(year).to || (endDate && endDate <= deadline)) return 'valid';
  return deadline < today ? 'lapsed' : 'expiring';
}
