import { createStep, type Derivation, type Step } from './derivation';
import { roundToCents } from './rounding';

const REFERENCE_WEEKS = 13;
const REFERENCE_MONTHS = 3;

/** Gross pay without overtime: of the last 13 weeks, or of one month. */
export type Earnings = { earningsCents: number } | { monthlySalaryCents: number };

export type PayInput = Earnings & { daysPerWeek: number; days: number };

export type PayoutInput = PayInput & {
  /** Planned days that were never taken. */
  plannedDays?: number;
  /** Days that lapsed without the employer's warning. */
  lapsedDays?: number;
};

/** `value` is in cents. */
export interface Pay extends Derivation {
  /** For display only: `value` is computed from the unrounded rate. */
  dailyRateCents: number;
}

function calculateReferenceEarnings(earnings: Earnings): { cents: number; steps: Step[] } {
  if ('earningsCents' in earnings) return { cents: earnings.earningsCents, steps: [] };
  const cents = earnings.monthlySalaryCents * REFERENCE_MONTHS;
  return {
    cents,
    steps: [
      createStep('threeSalaries', 'burlg11', {
        salary: earnings.monthlySalaryCents,
        result: cents,
      }),
    ],
  };
}

function calculatePay(input: PayInput, explainTotal: (values: Step['values']) => Step[]): Pay {
  const { days, daysPerWeek } = input;
  const { cents: earnings, steps } = calculateReferenceEarnings(input);
  const workdayCount = REFERENCE_WEEKS * daysPerWeek;
  const dailyRateCents = roundToCents(earnings / workdayCount);
  const value = roundToCents((earnings * days) / workdayCount);
  return {
    value,
    dailyRateCents,
    steps: [
      ...steps,
      createStep('dailyRate', 'burlg11', { earnings, daysPerWeek, result: dailyRateCents }),
      ...explainTotal({ earnings, days, workdayCount, result: value }),
    ],
    notices: [],
  };
}

/** § 11 BUrlG (Urlaubsentgelt). */
export function calculateVacationPay(input: PayInput): Pay {
  return calculatePay(input, (values) => [createStep('payTotal', 'burlg11', values)]);
}

/** § 7(4) BUrlG (Urlaubsabgeltung). */
export function calculatePayout(input: PayoutInput): Pay {
  const { days, plannedDays = 0, lapsedDays = 0 } = input;
  const subtotal = days + plannedDays;
  const total = subtotal + lapsedDays;
  const daySteps = [
    createStep('plannedAdded', 'burlg7_4', { days, extra: plannedDays, result: subtotal }),
    createStep('lapsedAdded', 'bag541_15', { days: subtotal, extra: lapsedDays, result: total }),
  ].filter((step) => step.values.extra !== 0);
  return calculatePay({ ...input, days: total }, (values) => [
    ...daySteps,
    createStep('payoutTotal', 'burlg7_4', values),
  ]);
}

// Stable aliases for external callers; see docs/architecture.md.
export { calculatePayout as payout, calculateVacationPay as vacationPay };
