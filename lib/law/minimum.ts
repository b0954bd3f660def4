import { createNotice, createStep, type LeaveClaim } from './derivation';
import { convertToWeek } from './weekConversion';
import { getYear, type IsoDate } from '../calendar/dates';

export const ADULT_AGE = 18;

/** The statutes count Werktage: days of a six-day week. */
const STATUTORY_DAYS_PER_WEEK = 6;

/** § 19(2) JArbSchG for minors, § 3(1) BUrlG otherwise. */
function getSixDayMinimum(ageOnNewYear: number): number {
  if (ageOnNewYear < 16) return 30;
  if (ageOnNewYear < 17) return 27;
  if (ageOnNewYear < ADULT_AGE) return 25;
  return 24;
}

/** § 187(2) BGB: a person born on 1 January has the new age when the year begins. */
export function getAgeOnNewYear(birthDate: IsoDate, year: number): number {
  return year - getYear(birthDate) - (birthDate.endsWith('-01-01') ? 0 : 1);
}

export function calculateMinimum(daysPerWeek: number, ageOnNewYear: number): LeaveClaim {
  const days = getSixDayMinimum(ageOnNewYear);
  const result = convertToWeek(days, STATUTORY_DAYS_PER_WEEK, daysPerWeek);
  const values = { days, daysPerWeek, result };
  const step =
    ageOnNewYear < ADULT_AGE
      ? createStep('youthMinimum', 'jarbschg19', {
          ...values,
          ageLimit: Math.max(16, ageOnNewYear + 1),
        })
      : createStep('statutoryMinimum', 'burlg3', values);
  const notices = daysPerWeek === 7 ? [createNotice('sevenDayWeek', 'burlg3')] : [];
  return { value: result, statutory: result, steps: [step], notices };
}
