import { createStep, type LeaveClaim } from './derivation';
import { countFullMonths } from './periods';
import { explainRounding, roundTwelfths } from './rounding';
import type { DateRange } from '../calendar/dateRange';

type Reduction = Pick<LeaveClaim, 'value' | 'statutory' | 'steps'>;

/** Multiplies before dividing, so that 30 × 5 ÷ 12 is exactly 12.5. */
export const calculateTwelfths = (days: number, months: number): number => (days * months) / 12;

/**
 * § 5(1) and (2) BUrlG: a twelfth per full month of `span`. If `span` began in the previous
 * year, it is rounded once and the leave of its `previousYearMonths` is deducted.
 */
export function applyStatutoryTwelfths(
  annual: LeaveClaim,
  span: DateRange,
  previousYearMonths: number,
): Reduction {
  const months = countFullMonths(span);
  const reduceDays = (days: number): number =>
    roundTwelfths(calculateTwelfths(days, months)) -
    roundTwelfths(calculateTwelfths(days, previousYearMonths));

  const value = reduceDays(annual.value);
  const unrounded = calculateTwelfths(annual.value, months);
  const steps = [
    createStep('fullMonths', 'bgb188', { ...span, count: months }),
    createStep('twelfths', 'burlg5_1', { days: annual.value, months, result: unrounded }),
    ...explainRounding(unrounded, 'burlg5_2'),
  ];
  if (previousYearMonths > 0) {
    const total = roundTwelfths(unrounded);
    steps.push(
      createStep('previousYearDeducted', 'burlg5_1b', {
        total,
        previous: total - value,
        result: value,
      }),
    );
  }
  return { value, statutory: reduceDays(annual.statutory), steps };
}

/** A contractual twelfths clause cannot reduce the claim below `statutory` (§ 13(1) BUrlG). */
export function applyTwelfthsClause(
  annualDays: number,
  statutory: number,
  span: DateRange,
): Reduction {
  const months = countFullMonths(span);
  const unrounded = calculateTwelfths(annualDays, months);
  const days = roundTwelfths(unrounded);
  const steps = [
    createStep('fullMonths', 'bgb188', { ...span, count: months }),
    createStep('clauseTwelfths', 'burlg13', { days: annualDays, months, result: unrounded }),
    ...explainRounding(unrounded, 'burlg5_2'),
  ];
  if (days < statutory)
    steps.push(createStep('statutoryFloor', 'burlg13', { days, minimum: statutory }));
  return { value: Math.max(days, statutory), statutory, steps };
}
