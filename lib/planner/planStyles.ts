import { getWeekendLength } from '../calendar/weekdays';

export const PLAN_STYLES = ['balanced', 'bridges', 'weekends', 'long'] as const;
export type PlanStyle = (typeof PLAN_STYLES)[number];

export interface BreakRules {
  minLength: number;
  maxLength: number;
  /** Workdays between this break and the next. */
  minGap: number;
  /** Days off per leave day. */
  minRatio: number;
  needsHoliday: boolean;
}

export function shouldSpendAll(style: PlanStyle): boolean {
  return style === 'balanced' || style === 'weekends';
}

/** The rules scale with the working week. docs/rules.md lists their Monday-to-Friday values. */
export function getBreakRules(style: PlanStyle, workdays: readonly number[]): BreakRules {
  const daysPerWeek = workdays.length;
  const weekend = getWeekendLength(workdays);
  const defaults = {
    // In a week of up to three days, a single leave day is already a large part of it.
    minLength: weekend + (daysPerWeek > 3 ? 2 : 1),
    minGap: Math.max(1, daysPerWeek - 1),
    minRatio: 0,
    needsHoliday: false,
  };

  switch (style) {
    case 'balanced':
      return { ...defaults, maxLength: weekend + 15 };
    case 'bridges':
      return {
        ...defaults,
        maxLength: weekend + 14,
        minGap: 1,
        minRatio: 10 / daysPerWeek,
        needsHoliday: true,
      };
    case 'weekends':
      // With one workday a week, any leave joins two weekends.
      return { ...defaults, maxLength: weekend + (daysPerWeek > 1 ? 3 : 7) };
    case 'long':
      return { ...defaults, minLength: 14, maxLength: weekend + 22, minGap: 4 * daysPerWeek };
  }
}
