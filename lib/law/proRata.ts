import type { LeaveTerms } from './annualLeave';
import { createNotice, type Notice, type Step } from './derivation';
import { addPartYearDisabilityLeave } from './disability';
import { countFullMonths } from './periods';
import {
  explainProRataCase,
  getEmployedRange,
  getProRataCase,
  type EmploymentYear,
  type ProRataCase,
} from './proRataCase';
import { roundClaim } from './rounding';
import { applyStatutoryTwelfths, applyTwelfthsClause } from './twelfths';
import {
  calculateWeightedLeave,
  getRecentDaysPerWeek,
  type TermsChange,
  type WeightedLeave,
} from './weightedLeave';
import { getYearRange, type DateRange } from '../calendar/dateRange';
import { getYear } from '../calendar/dates';

export interface ProRataInput extends LeaveTerms, EmploymentYear {
  twelfthsClause?: boolean;
  /** Sorted changes of the terms. Those outside the employed part of `year` are ignored. */
  changes?: readonly TermsChange[];
}

export interface ProRata extends WeightedLeave {
  proRataCase: ProRataCase;
  /** `value` before rounding to two decimals, for calculations that continue from it. */
  unroundedValue: number;
}

function weighTerms(input: ProRataInput, range: DateRange): WeightedLeave {
  const employed = getEmployedRange(input);
  const changes = input.changes?.filter(({ from }) => from > employed.from && from <= employed.to);
  return calculateWeightedLeave(input, changes ?? [], range);
}

function calculatePartialClaim(
  input: ProRataInput,
  caseSteps: Step[],
  span: DateRange,
): WeightedLeave {
  const annual = weighTerms(input, getEmployedRange(input));
  const previousYearMonths = countFullMonths({
    from: span.from,
    to: getYearRange(input.year - 1).to,
  });
  const reduced = applyStatutoryTwelfths(annual, span, previousYearMonths);
  return { ...annual, ...reduced, steps: [...annual.steps, ...caseSteps, ...reduced.steps] };
}

function calculateFullClaim(input: ProRataInput, caseSteps: Step[]): WeightedLeave {
  const annual = weighTerms(input, getYearRange(input.year));
  return { ...annual, steps: [...annual.steps, ...caseSteps] };
}

function calculateClauseClaim(input: ProRataInput, caseSteps: Step[]): WeightedLeave {
  const full = calculateFullClaim(input, caseSteps);
  const employed = getEmployedRange(input);
  const annual = weighTerms(input, employed);
  const reduced = applyTwelfthsClause(annual.value, full.statutory, employed);
  if (reduced.value >= full.value) return full;
  return { ...annual, ...reduced, steps: [...annual.steps, ...caseSteps, ...reduced.steps] };
}

function calculateClaim(input: ProRataInput, proRataCase: ProRataCase): WeightedLeave {
  const caseSteps = explainProRataCase(proRataCase, input);
  const employed = getEmployedRange(input);
  switch (proRataCase) {
    case 'notEmployed':
      return { value: 0, statutory: 0, steps: caseSteps, notices: [], periods: [] };
    case 'leftEarly':
      // The employment is one span even if it crosses New Year.
      return calculatePartialClaim(input, caseSteps, {
        from: input.startDate ?? employed.from,
        to: employed.to,
      });
    case 'joinedLate':
    case 'leftFirstHalf':
      return calculatePartialClaim(input, caseSteps, employed);
    case 'joinedFirstHalf':
    case 'leftSecondHalf':
      return input.twelfthsClause
        ? calculateClauseClaim(input, caseSteps)
        : calculateFullClaim(input, caseSteps);
    case 'wholeYear':
      return calculateFullClaim(input, caseSteps);
  }
}

function listEmploymentNotices({ year, startDate, endDate }: EmploymentYear): Notice[] {
  if (!startDate) return [];
  const notices = [];
  if (startDate > getYearRange(year).from) notices.push(createNotice('earlierEmployer', 'burlg6'));
  if (
    endDate &&
    getYear(endDate) > getYear(startDate) &&
    countFullMonths({ from: startDate, to: endDate }) <= 6
  ) {
    notices.push(createNotice('acrossNewYearUnsettled', 'burlg5_1'));
  }
  return notices;
}

/** § 208(2) SGB IX counts only months within the employment. */
function countPartYearDisabilityMonths(input: ProRataInput): number {
  const { disabilityMonths = 0 } = input;
  return disabilityMonths === 12
    ? 0
    : Math.min(disabilityMonths, countFullMonths(getEmployedRange(input)));
}

/** The leave days of one calendar year, given the first and last day of the employment. */
export function calculateProRata(input: ProRataInput): ProRata {
  const proRataCase = getProRataCase(input);
  const claim = calculateClaim(input, proRataCase);
  if (proRataCase === 'notEmployed') return { ...claim, proRataCase, unroundedValue: 0 };

  const disabilityMonths = countPartYearDisabilityMonths(input);
  const daysPerWeek = getRecentDaysPerWeek(
    claim.periods,
    getEmployedRange(input).to,
    disabilityMonths,
  );
  const total = addPartYearDisabilityLeave(claim, daysPerWeek, disabilityMonths);
  return roundClaim({
    ...total,
    unroundedValue: total.value,
    notices: [...claim.notices, ...listEmploymentNotices(input)],
    proRataCase,
  });
}

// Stable alias for external callers; see docs/architecture.md.
export { calculateProRata as proRata };
