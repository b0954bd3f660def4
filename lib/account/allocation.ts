import type { DatedDays } from './charges';
import type { IsoDate } from '../calendar/dates';
import { roundToHundredths } from '../law/rounding';

/** Leave days that share a last valid day. */
export interface LeaveCredit {
  days: number;
  /** A date or `NO_DEADLINE`. */
  deadline: IsoDate;
}

interface AllocationInput {
  /** Sorted by deadline. */
  carried: readonly LeaveCredit[];
  own: LeaveCredit;
  /** Drawn first and regardless of deadlines. Their dates only label `ownDraws`. */
  undatedDays: readonly DatedDays[];
  /** Sorted by date. */
  datedDays: readonly DatedDays[];
}

export interface Allocation {
  /** The unused days of each element of `carried`. */
  carriedBalances: number[];
  /** Negative if the account is overdrawn. */
  ownBalance: number;
  /** What was drawn from `own`. */
  ownDraws: DatedDays[];
}

/** Reduces `credits` in order by up to `days` and returns the days that they did not cover. */
function drawFromCredits(credits: readonly LeaveCredit[], days: number): number {
  let uncoveredDays = days;
  for (const credit of credits) {
    const drawnDays = Math.min(uncoveredDays, credit.days);
    credit.days -= drawnDays;
    uncoveredDays -= drawnDays;
  }
  return uncoveredDays;
}

/** Draws each leave day from the valid credit that lapses first. */
export function allocateLeave({
  own,
  undatedDays,
  datedDays,
  ...input
}: AllocationInput): Allocation {
  const carried = input.carried.map((credit) => ({ ...credit }));
  const earlierCredits = carried.filter(({ deadline }) => deadline <= own.deadline);
  const laterCredits = carried.filter(({ deadline }) => deadline > own.deadline);
  const ownDraws: DatedDays[] = [];
  // An adjustment that exceeds the entitlement reduces the carried days.
  let ownBalance = own.days >= 0 ? own.days : -drawFromCredits(carried, -own.days);

  function drawFromOwn(date: IsoDate, days: number): void {
    ownBalance -= days;
    ownDraws.push({ date, days });
  }

  for (const { date, days } of undatedDays) drawFromOwn(date, drawFromCredits(carried, days));

  for (const { date, days } of datedDays) {
    const uncoveredDays = drawFromCredits(
      earlierCredits.filter(({ deadline }) => deadline >= date),
      days,
    );
    const ownDays = Math.min(uncoveredDays, Math.max(0, ownBalance));
    const overdraftDays = drawFromCredits(laterCredits, uncoveredDays - ownDays);
    drawFromOwn(date, ownDays + overdraftDays);
  }

  return {
    carriedBalances: carried.map((credit) => roundToHundredths(credit.days)),
    ownBalance: roundToHundredths(ownBalance),
    ownDraws,
  };
}
