export interface Limits {
  min: number;
  max: number;
}

/** Any day count that a user types, except for vacation pay. */
export const DAY_LIMITS: Limits = { min: 0, max: 365 };
export const VACATION_PAY_DAY_LIMITS: Limits = { min: 0, max: 60 };
export const EARNINGS_CENT_LIMITS: Limits = { min: 0, max: 100_000_000 };
export const MONTHLY_SALARY_CENT_LIMITS: Limits = {
  min: 0,
  max: Math.floor(EARNINGS_CENT_LIMITS.max / 3),
};

export function isWithinLimits(value: number, { min, max }: Limits): boolean {
  return value >= min && value <= max;
}
