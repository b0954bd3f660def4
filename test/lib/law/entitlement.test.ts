import * as fc from 'fast-check';

import { calculateEntitlement } from '@/lib/law/entitlement';
import { getAgeOnNewYear } from '@/lib/law/minimum';
import { dayCountArbitrary } from '@/test/support/arbitraries';

test('a contract below the minimum yields the minimum and a notice', () => {
  expect(calculateEntitlement({ daysPerWeek: 5, contractDays: 18 })).toMatchObject({
    value: 20,
    notices: [{ id: 'contractBelowMinimum' }],
  });
});

test('36 days of a six-day week are 30 days of a five-day week', () => {
  expect(
    calculateEntitlement({ daysPerWeek: 5, contractDays: 36, contractDaysPerWeek: 6 }).value,
  ).toBe(30);
});

test('severe disability adds a week to the contract and to the statutory figure', () => {
  expect(
    calculateEntitlement({ daysPerWeek: 5, contractDays: 30, disabilityMonths: 12 }),
  ).toMatchObject({ value: 35, statutory: 25 });
});

test('a seven-day week gets a notice', () => {
  expect(calculateEntitlement({ daysPerWeek: 7 }).notices).toMatchObject([{ id: 'sevenDayWeek' }]);
});

test('the full claim begins on the day after the waiting period', () => {
  const { steps } = calculateEntitlement({ daysPerWeek: 5, startDate: '2026-03-01' });
  expect(steps.at(-1)).toMatchObject({ id: 'fullClaimStart', values: { date: '2026-09-01' } });
});

test.each([
  ['2009-01-01', 18],
  ['2009-01-02', 17],
])('a person born on %s is %i when 2027 begins', (birthDate, expected) => {
  expect(getAgeOnNewYear(birthDate, 2027)).toBe(expected);
});

test('no contract gives less than four weeks', () => {
  const weekArbitrary = fc.integer({ min: 1, max: 7 });
  fc.assert(
    fc.property(
      weekArbitrary,
      weekArbitrary,
      dayCountArbitrary,
      (daysPerWeek, contractDaysPerWeek, contractDays) => {
        expect(
          calculateEntitlement({ daysPerWeek, contractDaysPerWeek, contractDays }).value,
        ).toBeGreaterThanOrEqual(4 * daysPerWeek);
      },
    ),
  );
});
