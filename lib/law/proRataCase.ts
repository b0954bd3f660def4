import type { CitationId } from './citations';
import { createStep, type Step } from './derivation';
import { explainWaitingPeriod, getWaitingPeriodEnd } from './waitingPeriod';
import { getYearRange, type DateRange } from '../calendar/dateRange';
import { buildDate, getEarlierDate, getLaterDate, type IsoDate } from '../calendar/dates';

export interface EmploymentYear {
  year: number;
  /** Null means that the waiting period ended before `year`. */
  startDate?: IsoDate | null;
  endDate?: IsoDate | null;
}

const CASE_CITATIONS = {
  notEmployed: 'burlg5_1',
  joinedLate: 'burlg5_1a',
  leftEarly: 'burlg5_1b',
  leftFirstHalf: 'burlg5_1c',
  leftSecondHalf: 'burlg5_1',
  joinedFirstHalf: 'burlg4',
  wholeYear: 'burlg4',
} satisfies Record<string, CitationId>;

export type ProRataCase = keyof typeof CASE_CITATIONS;

/** The employed part of `year`. `from` exceeds `to` if there is none. */
export function getEmployedRange({ year, startDate, endDate }: EmploymentYear): DateRange {
  const { from, to } = getYearRange(year);
  return { from: getLaterDate(startDate ?? from, from), to: getEarlierDate(endDate ?? to, to) };
}

/** § 5(1) BUrlG. The order of the tests matters: (b) takes precedence over (a) and (c). */
export function getProRataCase(employment: EmploymentYear): ProRataCase {
  const { year, startDate, endDate } = employment;
  const yearRange = getYearRange(year);
  const employed = getEmployedRange(employment);
  const waitingPeriodEnd = startDate ? getWaitingPeriodEnd(startDate) : null;

  if (employed.from > employed.to) return 'notEmployed';
  if (waitingPeriodEnd && endDate && endDate <= waitingPeriodEnd) return 'leftEarly';
  if (waitingPeriodEnd && waitingPeriodEnd >= yearRange.to) return 'joinedLate';
  if (employed.to <= buildDate(year, 6, 30)) return 'leftFirstHalf';
  if (employed.to < yearRange.to) return 'leftSecondHalf';
  return employed.from > yearRange.from ? 'joinedFirstHalf' : 'wholeYear';
}

export function explainProRataCase(
  proRataCase: ProRataCase,
  { year, startDate }: EmploymentYear,
): Step[] {
  const caseStep = createStep(proRataCase, CASE_CITATIONS[proRataCase], { year });
  const dependsOnWaitingPeriod = proRataCase !== 'wholeYear' && proRataCase !== 'notEmployed';
  return startDate && dependsOnWaitingPeriod
    ? [explainWaitingPeriod(startDate), caseStep]
    : [caseStep];
}
