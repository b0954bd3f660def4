import type { CitationId } from './citations';
import { createStep, type LeaveClaim, type Step } from './derivation';

/** Absorbs binary floating-point error, so that 1.005 rounds to 1.01. */
const EPSILON = 1e-7;

export function roundToHundredths(value: number): number {
  // Adding 0 converts -0 to 0.
  return Math.round(value * 100 + EPSILON) / 100 + 0;
}

export function roundToCents(cents: number): number {
  return Math.round(cents + EPSILON);
}

export function sumDays(values: readonly number[]): number {
  return roundToHundredths(values.reduce((sum, value) => sum + value, 0));
}

/** § 5(2) BUrlG: a fraction of at least 0.5 rounds up; a smaller fraction is kept. */
export function roundTwelfths(days: number): number {
  return days % 1 >= 0.5 - EPSILON ? Math.ceil(days) : days;
}

/** The step that explains `roundTwelfths(days)`; empty for a whole number. */
export function explainRounding(days: number, citation: CitationId): Step[] {
  if (Number.isInteger(roundToHundredths(days))) return [];
  const result = roundTwelfths(days);
  return result > days
    ? [createStep('roundedUp', citation, { days, result })]
    : [createStep('fractionKept', citation, { fraction: days % 1 })];
}

export function roundClaim<Claim extends LeaveClaim>(claim: Claim): Claim {
  return {
    ...claim,
    value: roundToHundredths(claim.value),
    statutory: roundToHundredths(claim.statutory),
  };
}
