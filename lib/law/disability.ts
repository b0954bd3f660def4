import { createStep, type LeaveClaim, type Step } from './derivation';
import { explainRounding, roundTwelfths } from './rounding';
import { calculateTwelfths } from './twelfths';

function addExtraDays<Claim extends LeaveClaim>(claim: Claim, extra: number, steps: Step[]): Claim {
  const result = claim.value + extra;
  const sumStep = createStep('disabilityAdded', 'sgb9_208', { days: claim.value, extra, result });
  return {
    ...claim,
    value: result,
    statutory: claim.statutory + extra,
    steps: [...claim.steps, ...steps, sumStep],
  };
}

/** § 208(1) SGB IX: one working week, added before any twelfths. */
export function addFullYearDisabilityLeave(
  claim: LeaveClaim,
  daysPerWeek: number,
  months = 0,
): LeaveClaim {
  return months === 12 ? addExtraDays(claim, daysPerWeek, []) : claim;
}

/** § 208(2) SGB IX: a twelfth per full month, added last because it is not reduced again. */
export function addPartYearDisabilityLeave<Claim extends LeaveClaim>(
  claim: Claim,
  daysPerWeek: number,
  months = 0,
): Claim {
  if (months === 0 || months === 12) return claim;
  const result = calculateTwelfths(daysPerWeek, months);
  return addExtraDays(claim, roundTwelfths(result), [
    createStep('disabilityTwelfths', 'sgb9_208', { days: daysPerWeek, months, result }),
    ...explainRounding(result, 'sgb9_208'),
  ]);
}
