import { createNotice, createStep, type Derivation } from './derivation';
import type { ProRata } from './proRata';
import { roundToHundredths } from './rounding';
import { convertToWeek } from './weekConversion';

/** The value, in the new working week, of `days` taken beyond the share earned before a change. */
export function convertDaysTakenAhead(
  days: number,
  oldDaysPerWeek: number,
  newDaysPerWeek: number,
): Derivation {
  const result = convertToWeek(days, oldDaysPerWeek, newDaysPerWeek);
  return {
    value: result,
    steps: [
      createStep('takenAheadConverted', 'burlg3', {
        days,
        oldDaysPerWeek,
        newDaysPerWeek,
        result,
      }),
    ],
    notices: [createNotice('takenAheadUnsettled', 'burlg3')],
  };
}

/**
 * Adjusts `claim.value` so that subtracting used days at face value gives the converted balance.
 * `usedDays[index]` is what `claim.periods[index]` drew from this claim.
 */
export function revalueDaysTakenAhead(claim: ProRata, usedDays: readonly number[]): ProRata {
  const steps = [...claim.steps];
  let { unroundedValue: value, notices } = claim;
  let balance = 0;

  claim.periods.slice(0, -1).forEach((period, index) => {
    const newDaysPerWeek = claim.periods[index + 1].daysPerWeek;
    balance += claim.unroundedValue * period.weight - usedDays[index];
    if (roundToHundredths(balance) >= 0 || newDaysPerWeek === period.daysPerWeek) return;

    const ahead = -balance;
    const converted = convertDaysTakenAhead(ahead, period.daysPerWeek, newDaysPerWeek);
    const result = value + ahead - converted.value;
    const values = { days: value, ahead, converted: converted.value, result };
    steps.push(...converted.steps, createStep('takenAheadRevalued', 'burlg3', values));
    notices = [...claim.notices, ...converted.notices];
    value = result;
    balance = -converted.value;
  });
  return { ...claim, value: roundToHundredths(value), steps, notices };
}
