import { createStep, type Step } from './derivation';
import { getPeriodEnd } from './periods';
import type { IsoDate } from '../calendar/dates';

const WAITING_PERIOD_MONTHS = 6;

/** § 4 BUrlG. `startDate` counts as the first day. */
export function getWaitingPeriodEnd(startDate: IsoDate): IsoDate {
  return getPeriodEnd(startDate, WAITING_PERIOD_MONTHS);
}

export function explainWaitingPeriod(startDate: IsoDate): Step {
  return createStep('waitingPeriodEnd', 'burlg4', {
    startDate,
    date: getWaitingPeriodEnd(startDate),
  });
}

// Stable alias for external callers; see docs/architecture.md.
export { getWaitingPeriodEnd as waitingPeriodEnd };
