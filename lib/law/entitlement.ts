import { calculateAnnualLeave, type LeaveTerms } from './annualLeave';
import { createStep, type LeaveClaim, type Step } from './derivation';
import { addPartYearDisabilityLeave } from './disability';
import { roundClaim } from './rounding';
import { explainWaitingPeriod, getWaitingPeriodEnd } from './waitingPeriod';
import { addDays, type IsoDate } from '../calendar/dates';

export interface EntitlementInput extends LeaveTerms {
  startDate?: IsoDate | null;
}

function explainFullClaim(startDate: IsoDate): Step[] {
  // BAG 9 AZR 179/15: the full claim arises on the day after the waiting period.
  const date = addDays(getWaitingPeriodEnd(startDate), 1);
  return [explainWaitingPeriod(startDate), createStep('fullClaimStart', 'burlg4', { date })];
}

/** The leave days of a full calendar year. */
export function calculateEntitlement(input: EntitlementInput): LeaveClaim {
  const claim = addPartYearDisabilityLeave(
    calculateAnnualLeave(input),
    input.daysPerWeek,
    input.disabilityMonths,
  );
  const waitingSteps = input.startDate ? explainFullClaim(input.startDate) : [];
  return roundClaim({ ...claim, steps: [...claim.steps, ...waitingSteps] });
}

// Stable alias for external callers; see docs/architecture.md.
export { calculateEntitlement as entitlement };
