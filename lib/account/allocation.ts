import type { DatedDays } from './charges';
import type { IsoDate } from '../calendar/dates';
import { roundToHundredths } from '../law/rounding';

/** Leave days that share a last valid day. */
export interface LeaveCredit {
  days: number;
  /** A date or `NO_DEADLINE`. */
  deadline: IsoDate;
}

export interface AllocationInput {
  /** Sorted by deadline. */
  carried: readonly LeaveCredit[];
  own: LeaveCredit;
  undatedDays: number;
  /** Sorted by date. */
  datedDays: readonly DatedDays[];
}

export interface Allocation {
  /** The unused days of each element of `carried`. */
  carriedBalances: number[];
  /** Negative if the account is overdrawn. */
  ownBalance: number;
  /** What was drawn from `own`. Undated days have the date `UNDATED`. */
  ownDraws: DatedDays[];
}

/** Sorts before every `IsoDate`, so that no deadline has passed for undated days. */
const UNDATED = '';

/** Draws each leave day from the valid credit that lapses first; undated days use carried days first. */
export function allocateLeave(input: AllocationInput): Allocation {
  const carried = input.carried.map((credit) => ({ ...credit }));
  const own = { ...input.own, days: Math.max(0, input.own.days) };
  const ownDraws: DatedDays[] = [];

  function drawDays({ date, days }: DatedDays, credits: readonly LeaveCredit[]): void {
    const ownBefore = own.days;
    let uncovered = days;
    for (const credit of credits) {
      if (credit.deadline < date || credit.days <= 0) continue;
      const drawn = Math.min(uncovered, credit.days);
      credit.days -= drawn;
      uncovered -= drawn;
    }
    own.days -= uncovered;
    if (own.days < ownBefore) ownDraws.push({ date, days: ownBefore - own.days });
  }

  // An adjustment that exceeds the entitlement reduces the carried days.
  const deficit = own.days - input.own.days;
  drawDays({ date: UNDATED, days: input.undatedDays + deficit }, [...carried, own]);

  const byDeadline = [
    ...carried.filter((credit) => credit.deadline <= own.deadline),
    own,
    ...carried.filter((credit) => credit.deadline > own.deadline),
  ];
  for (const dated of input.datedDays) drawDays(dated, byDeadline);

  return {
    carriedBalances: carried.map((credit) => roundToHundredths(credit.days)),
    ownBalance: roundToHundredths(own.days),
    ownDraws,
  };
}
