import { createNotice, createStep, type LeaveClaim } from './derivation';
import { addFullYearDisabilityLeave } from './disability';
import { ADULT_AGE, calculateMinimum } from './minimum';
import { roundToHundredths } from './rounding';
import { convertToWeek } from './weekConversion';

export interface LeaveTerms {
  daysPerWeek: number;
  contractDays?: number | null;
  /** The working week that `contractDays` is written for. Defaults to `daysPerWeek`. */
  contractDaysPerWeek?: number;
  ageOnNewYear?: number | null;
  /** Full months of severe disability in the year; 12 means the whole year. */
  disabilityMonths?: number;
}

function applyContract(minimum: LeaveClaim, terms: LeaveTerms): LeaveClaim {
  const { daysPerWeek, contractDays = null, contractDaysPerWeek = daysPerWeek } = terms;
  if (contractDays === null) return minimum;

  const days = convertToWeek(contractDays, contractDaysPerWeek, daysPerWeek);
  const steps = [...minimum.steps];
  if (contractDaysPerWeek !== daysPerWeek) {
    steps.push(
      createStep('contractConverted', 'burlg3', {
        contractDays,
        contractDaysPerWeek,
        daysPerWeek,
        result: days,
      }),
    );
  }

  const values = { days, minimum: minimum.value };
  if (roundToHundredths(days) < roundToHundredths(minimum.value)) {
    return {
      ...minimum,
      steps: [...steps, createStep('minimumApplies', 'burlg13', values)],
      notices: [...minimum.notices, createNotice('contractBelowMinimum', 'burlg13', values)],
    };
  }
  return {
    ...minimum,
    value: Math.max(days, minimum.value),
    steps: [...steps, createStep('contractApplies', 'burlg13', values)],
  };
}

/** The unrounded leave of a full year under constant `terms`: the base for twelfths. */
export function calculateAnnualLeave(terms: LeaveTerms): LeaveClaim {
  const minimum = calculateMinimum(terms.daysPerWeek, terms.ageOnNewYear ?? ADULT_AGE);
  return addFullYearDisabilityLeave(
    applyContract(minimum, terms),
    terms.daysPerWeek,
    terms.disabilityMonths,
  );
}
