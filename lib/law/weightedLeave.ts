import { calculateAnnualLeave, type LeaveTerms } from './annualLeave';
import { createStep, type Derivation, type LeaveClaim } from './derivation';
import { countWeightedMonths } from './periods';
import { intersectRanges, type DateRange } from '../calendar/dateRange';
import { addDays, addMonths, type IsoDate } from '../calendar/dates';

export interface TermsChange {
  from: IsoDate;
  daysPerWeek: number;
  contractDays: number | null;
}

export interface LeavePeriod extends DateRange {
  daysPerWeek: number;
  /** The fraction of the claim that is earned in this period, from 0 to 1. */
  weight: number;
}

export interface WeightedLeave extends LeaveClaim {
  periods: LeavePeriod[];
}

/** The average working week over the `monthCount` months that end on `lastDate`. */
export function getRecentDaysPerWeek(
  periods: readonly LeavePeriod[],
  lastDate: IsoDate,
  monthCount: number,
): number {
  if (periods.length === 1 || monthCount === 0) return periods[periods.length - 1].daysPerWeek;
  const range = { from: addMonths(addDays(lastDate, 1), -monthCount), to: lastDate };
  let weightedSum = 0;
  for (const period of periods) {
    const overlap = intersectRanges(period, range);
    if (overlap) weightedSum += period.daysPerWeek * countWeightedMonths(overlap);
  }
  return weightedSum / countWeightedMonths(range);
}

/** The part of `days` that is earned from `from` to `to`, out of `totalMonths`. */
export function calculatePeriodShare(
  days: number,
  { from, to }: DateRange,
  totalMonths = 12,
): Derivation {
  if (from > to) return { value: 0, steps: [], notices: [] };
  const months = countWeightedMonths({ from, to });
  const result = (days * months) / totalMonths;
  const values = { from, to, days, months, totalMonths, result };
  return { value: result, steps: [createStep('periodShare', 'bag406_17', values)], notices: [] };
}

function splitIntoPeriods(
  terms: LeaveTerms,
  changes: readonly TermsChange[],
  range: DateRange,
): (LeaveTerms & DateRange)[] {
  const periods = [{ ...terms, ...range }];
  for (const change of changes) {
    const previous = periods[periods.length - 1];
    if (
      change.daysPerWeek === previous.daysPerWeek &&
      change.contractDays === previous.contractDays
    )
      continue;
    previous.to = addDays(change.from, -1);
    periods.push({ ...terms, ...change, to: range.to });
  }
  return periods;
}

/**
 * BAG 9 AZR 406/17: annual leave is the sum of its periods, weighted by months.
 * `changes` is sorted, and each `from` lies in `range` after its first day.
 */
export function calculateWeightedLeave(
  terms: LeaveTerms,
  changes: readonly TermsChange[],
  range: DateRange,
): WeightedLeave {
  const periods = splitIntoPeriods(terms, changes, range);
  if (periods.length === 1) {
    return {
      ...calculateAnnualLeave(terms),
      periods: [{ ...range, daysPerWeek: terms.daysPerWeek, weight: 1 }],
    };
  }

  const totalMonths = countWeightedMonths(range);
  const shares = periods.map((period): LeaveClaim => {
    const annual = calculateAnnualLeave(period);
    const { value, steps } = calculatePeriodShare(annual.value, period, totalMonths);
    const statutory = calculatePeriodShare(annual.statutory, period, totalMonths).value;
    return { value, statutory, steps: [...annual.steps, ...steps], notices: annual.notices };
  });

  const value = shares.reduce((sum, share) => sum + share.value, 0);
  return {
    value,
    statutory: shares.reduce((sum, share) => sum + share.statutory, 0),
    steps: [
      ...shares.flatMap((share) => share.steps),
      createStep('periodSum', 'bag406_17', { result: value }),
    ],
    notices: shares.flatMap((share) => share.notices),
    periods: periods.map(({ from, to, daysPerWeek }, index) => ({
      from,
      to,
      daysPerWeek,
      weight: shares[index].value / value,
    })),
  };
}
