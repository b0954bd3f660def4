import { createStep, type Derivation } from './derivation';
import { roundToHundredths } from './rounding';
import { convertDaysTakenAhead } from './takenAhead';
import { convertToWeek } from './weekConversion';
import { calculatePeriodShare } from './weightedLeave';
import { getYearRange } from '../calendar/dateRange';
import { addDays, getYear, type IsoDate } from '../calendar/dates';

export interface ConversionInput {
  /** With `changeDate`, the leave of the whole year under the old week. */
  days: number;
  oldDaysPerWeek: number;
  newDaysPerWeek: number;
  /** The part of `days` that is not converted. Ignored if `changeDate` is set. */
  earnedBefore?: number;
  changeDate?: IsoDate | null;
  /** Days taken in the year before `changeDate`. */
  takenBefore?: number;
}

export interface Conversion extends Derivation {
  /** The days left unconverted: the input's value, or the one derived from `changeDate`. */
  earnedBefore: number;
}

function convertAll(days: number, { oldDaysPerWeek, newDaysPerWeek }: ConversionInput): Derivation {
  const result = convertToWeek(days, oldDaysPerWeek, newDaysPerWeek);
  const step = createStep('weekConverted', 'burlg3', {
    days,
    oldDaysPerWeek,
    newDaysPerWeek,
    result,
  });
  return { value: result, steps: [step], notices: [] };
}

function convertUnearned(input: ConversionInput): Conversion {
  const { days, earnedBefore: earned = 0 } = input;
  const converted = convertAll(days - earned, input);
  if (earned === 0) return { ...converted, earnedBefore: 0 };

  const result = converted.value + earned;
  const steps = [
    createStep('earnedExcluded', 'bag53_14', { days, earned, result: days - earned }),
    ...converted.steps,
    createStep('earnedAdded', 'bag53_14', { days: converted.value, earned, result }),
  ];
  return { value: result, steps, notices: [], earnedBefore: earned };
}

function convertFromDate(input: ConversionInput, changeDate: IsoDate): Conversion {
  const { days, takenBefore: taken = 0 } = input;
  const year = getYearRange(getYear(changeDate));
  const annual = convertAll(days, input);
  const before = calculatePeriodShare(days, { from: year.from, to: addDays(changeDate, -1) });
  const after = calculatePeriodShare(annual.value, { from: changeDate, to: year.to });
  const steps = [...annual.steps, ...before.steps, ...after.steps];

  if (taken <= roundToHundredths(before.value)) {
    const earned = before.value - taken;
    const result = after.value + earned;
    steps.push(
      createStep('earnedUntaken', 'bag53_14', { days: before.value, taken, result: earned }),
      createStep('earnedAdded', 'bag53_14', { days: after.value, earned, result }),
    );
    return { value: result, steps, notices: [], earnedBefore: earned };
  }

  const ahead = convertDaysTakenAhead(
    taken - before.value,
    input.oldDaysPerWeek,
    input.newDaysPerWeek,
  );
  const result = after.value - ahead.value;
  steps.push(
    ...ahead.steps,
    createStep('takenAheadDeducted', 'burlg3', {
      days: after.value,
      converted: ahead.value,
      result,
    }),
  );
  return { value: result, steps, notices: ahead.notices, earnedBefore: 0 };
}

/** The leave days that remain after a change of the working week. */
export function convertDays(input: ConversionInput): Conversion {
  const derivation = input.changeDate
    ? convertFromDate(input, input.changeDate)
    : convertUnearned(input);
  return { ...derivation, value: roundToHundredths(derivation.value) };
}
