import type { Account } from './account';
import { allocateLeave, type Allocation, type LeaveCredit } from './allocation';
import {
  getCarryStatus,
  listCarriedCredits,
  type CarryStatus,
  type YearEndBalance,
} from './carryOver';
import { listCharges, type Charge, type DatedDays } from './charges';
import { getLeaveYear, getStatutoryDeadline, type LeaveYear } from './leaveYear';
import { getProRataInput } from './proRataInput';
import { containsDate, type DateRange } from '../calendar/dateRange';
import type { IsoDate } from '../calendar/dates';
import type { WorkCalendar } from '../calendar/workCalendar';
import { calculateProRata, type ProRata } from '../law/proRata';
import { getEmployedRange } from '../law/proRataCase';
import { roundToHundredths, sumDays } from '../law/rounding';
import { revalueDaysTakenAhead } from '../law/takenAhead';

export interface CarriedBalance extends LeaveCredit {
  unused: number;
  status: CarryStatus;
}

export interface LedgerYear {
  year: number;
  entitlement: number;
  carriedOver: number;
  adjustment: number;
  /** Includes the undated `typed.usedBefore`. */
  taken: number;
  planned: number;
  lapsed: number;
  /** Carried days that will lapse this year unless more leave is booked before their deadline. */
  atRisk: number;
  /** entitlement + carriedOver + adjustment − taken − planned − lapsed */
  remaining: number;
  /** The unused days of this year's own leave. Negative if overdrawn. */
  ownBalance: number;
  carried: CarriedBalance[];
  charges: Charge[];
  /** The computed entitlement, which `typed.entitlement` overrides. */
  derivation: ProRata;
  typed: LeaveYear;
}

export interface LedgerContext {
  account: Account;
  calendar: WorkCalendar;
  today: IsoDate;
}

function sumDrawsByPeriod({ periods }: ProRata, draws: readonly DatedDays[]): number[] {
  return periods.map((period) =>
    sumDays(draws.filter(({ date }) => containsDate(period, date)).map(({ days }) => days)),
  );
}

/** Assigns the undated days to the first and the last period of the year. */
function listUndatedDays(
  { usedBefore, usedAfterChange }: LeaveYear,
  employed: DateRange,
): DatedDays[] {
  const totalDays = roundToHundredths(usedBefore);
  const laterDays = Math.min(usedAfterChange, totalDays);
  return [
    { date: employed.from, days: totalDays - laterDays },
    { date: employed.to, days: laterDays },
  ];
}

export function calculateLedgerYear(
  { account, calendar, today }: LedgerContext,
  year: number,
  previous: YearEndBalance,
): LedgerYear {
  const { profile, entries } = account;
  const typed = getLeaveYear(account.years, year);
  const adjustment = roundToHundredths(typed.adjustment);
  const proRataInput = getProRataInput(profile, year);
  const undatedDays = listUndatedDays(typed, getEmployedRange(proRataInput));
  const charges = listCharges(calendar, entries, year);
  const datedDays = charges.flatMap((charge) => charge.chargedDates);
  const credits = listCarriedCredits(previous, typed, entries);

  const allocateEntitlement = (entitlement: number): Allocation => {
    const own = { days: entitlement + adjustment, deadline: getStatutoryDeadline(year + 1) };
    return allocateLeave({ carried: credits, own, undatedDays, datedDays });
  };

  const earned = calculateProRata(proRataInput);
  const derivation =
    earned.periods.length > 1
      ? revalueDaysTakenAhead(
          earned,
          sumDrawsByPeriod(earned, allocateEntitlement(earned.value).ownDraws),
        )
      : earned;
  const entitlement = roundToHundredths(typed.entitlement ?? derivation.value);
  const { carriedBalances, ownBalance } = allocateEntitlement(entitlement);
  const carried = credits.map((credit, index) => ({
    ...credit,
    unused: carriedBalances[index],
    status: getCarryStatus(credit.deadline, { year, today, endDate: profile.endDate }),
  }));

  const sumUnused = (status: CarryStatus): number =>
    sumDays(carried.filter((balance) => balance.status === status).map(({ unused }) => unused));
  const sumCharges = (isTaken: boolean): number =>
    sumDays(
      charges.filter(({ entry }) => (entry.status === 'taken') === isTaken).map(({ days }) => days),
    );

  const carriedOver = sumDays(credits.map((credit) => credit.days));
  const taken = sumDays([typed.usedBefore, sumCharges(true)]);
  const planned = sumCharges(false);
  const lapsed = sumUnused('lapsed');
  const atRisk = sumUnused('expiring');
  const remaining = sumDays([entitlement, carriedOver, adjustment, -taken, -planned, -lapsed]);
  const terms = { entitlement, carriedOver, adjustment, taken, planned, lapsed, remaining };
  return { year, ...terms, atRisk, ownBalance, carried, charges, derivation, typed };
}
