import * as fc from 'fast-check';

import { listYears } from '@/lib/calendar/dateRange';
import { addDays, getYear } from '@/lib/calendar/dates';
import { calculateProRata } from '@/lib/law/proRata';
import { findBetterDates, isTwelfthsClauseRelevant } from '@/lib/law/proRataAdvice';
import { sumDays } from '@/lib/law/rounding';
import { dateArbitrary, dayCountArbitrary } from '@/test/support/arbitraries';

const BASE = { year: 2027, daysPerWeek: 5 };

const employmentArbitrary = fc
  .record({
    startDate: dateArbitrary,
    length: fc.integer({ min: 0, max: 600 }),
    isLastYear: fc.boolean(),
    daysPerWeek: fc.integer({ min: 1, max: 6 }),
    ageOnNewYear: fc.integer({ min: 15, max: 19 }),
    disabilityMonths: fc.integer({ min: 0, max: 12 }),
  })
  .map(({ length, isLastYear, ...input }) => {
    const endDate = addDays(input.startDate, length);
    return { ...input, endDate, year: getYear(isLastYear ? endDate : input.startDate) };
  });

test.each([
  ['2028-01-01', null, 'notEmployed', 0],
  ['2027-07-01', null, 'joinedLate', 10],
  ['2027-06-30', null, 'joinedFirstHalf', 20],
  ['2027-03-01', '2027-08-31', 'leftEarly', 10],
  ['2027-03-01', '2027-09-01', 'leftSecondHalf', 20],
  ['2020-01-01', '2027-06-30', 'leftFirstHalf', 10],
  [null, null, 'wholeYear', 20],
])(
  'employment from %s to %s is the case %s with %d days',
  (startDate, endDate, proRataCase, value) => {
    expect(calculateProRata({ ...BASE, startDate, endDate })).toMatchObject({ proRataCase, value });
  },
);

test('a short job across New Year is rounded once and split between the years', () => {
  const job = { ...BASE, startDate: '2026-11-01', endDate: '2027-02-28' };
  expect([2026, 2027].map((year) => calculateProRata({ ...job, year }).value)).toEqual([
    3.33, 3.67,
  ]);
});

test('the steps of a joining year end with the rounding step', () => {
  const { steps } = calculateProRata({ ...BASE, startDate: '2027-08-01' });
  expect(steps.map(({ id }) => id)).toEqual([
    'statutoryMinimum',
    'waitingPeriodEnd',
    'joinedLate',
    'fullMonths',
    'twelfths',
    'fractionKept',
  ]);
});

test('a whole year of disability is added before the twelfths', () => {
  expect(calculateProRata({ ...BASE, startDate: '2027-07-01', disabilityMonths: 12 }).value).toBe(
    13,
  );
});

test('a part year of disability is not reduced again', () => {
  expect(calculateProRata({ ...BASE, startDate: '2027-07-01', disabilityMonths: 4 }).value).toBe(
    12,
  );
});

test('months of disability beyond the employment do not count', () => {
  expect(calculateProRata({ ...BASE, startDate: '2027-10-01', disabilityMonths: 11 }).value).toBe(
    6.25,
  );
});

test('a part year of disability is weighted across a change of the week', () => {
  const changes = [{ from: '2027-12-01', daysPerWeek: 3, contractDays: 18 }];
  expect(calculateProRata({ ...BASE, contractDays: 30, disabilityMonths: 11, changes }).value).toBe(
    33.42,
  );
});

test('a change of the week in a joining year weights only the employed months', () => {
  const changes = [{ from: '2027-10-01', daysPerWeek: 3, contractDays: 18 }];
  expect(
    calculateProRata({ ...BASE, contractDays: 30, startDate: '2027-08-01', changes }).value,
  ).toBe(10);
});

// Summed over the employment, because a short job across New Year is rounded as one span.
test('no contract or clause gives less than the statute', () => {
  const sumClaims = (input) =>
    sumDays(
      listYears({ from: input.startDate, to: input.endDate }).map(
        (year) => calculateProRata({ ...input, year }).value,
      ),
    );
  fc.assert(
    fc.property(
      employmentArbitrary,
      dayCountArbitrary,
      fc.boolean(),
      (input, contractDays, twelfthsClause) => {
        expect(sumClaims({ ...input, contractDays, twelfthsClause })).toBeGreaterThanOrEqual(
          sumClaims(input),
        );
      },
    ),
    { numRuns: 500 },
  );
});

describe('advice', () => {
  test('suggests leaving on 1 July instead of 30 June', () => {
    expect(findBetterDates({ ...BASE, endDate: '2027-06-30' })).toMatchObject([
      { id: 'laterEnd', values: { betterDate: '2027-07-01', betterDays: 20, days: 10 } },
    ]);
  });

  test('suggests starting on 30 June instead of 1 July', () => {
    expect(findBetterDates({ ...BASE, startDate: '2027-07-01' })).toMatchObject([
      { id: 'earlierStart', values: { betterDate: '2027-06-30', betterDays: 20 } },
    ]);
  });

  test('never suggests a shorter employment', () => {
    fc.assert(
      fc.property(employmentArbitrary, (input) => {
        const dates = findBetterDates(input).map(({ values }) => values.betterDate);
        expect(dates.filter((date) => date >= input.startDate && date <= input.endDate)).toEqual(
          [],
        );
      }),
    );
  });

  test.each([
    ['2027-09-30', true],
    ['2027-05-31', false],
  ])('the relevance of the twelfths clause for leaving on %s is %s', (endDate, expected) => {
    expect(isTwelfthsClauseRelevant({ ...BASE, contractDays: 30, endDate })).toBe(expected);
  });
});
