import * as fc from 'fast-check';

import { addDays } from '@/lib/calendar/dates';
import { countFullMonths, countWeightedMonths, getPeriodEnd } from '@/lib/law/periods';
import { getWaitingPeriodEnd } from '@/lib/law/waitingPeriod';
import { dateArbitrary } from '@/test/support/arbitraries';

const ALL_START_DATES = Array.from({ length: 1826 }, (_, offset) => addDays('2026-01-01', offset));
const monthCountArbitrary = fc.integer({ min: 1, max: 12 });

/** An independent implementation of § 188 BGB on UTC timestamps. */
function getExpectedPeriodEnd(startDate, monthCount) {
  const [year, month, day] = startDate.split('-').map(Number);
  const dayBefore = Date.UTC(year, month - 1 + monthCount, day - 1);
  const monthEnd = Date.UTC(year, month + monthCount, 0);
  return new Date(Math.min(dayBefore, monthEnd)).toISOString().slice(0, 10);
}

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
  'a period of %i months is right for every start date of 2026 to 2030',
  (monthCount) => {
    expect(ALL_START_DATES.map((date) => getPeriodEnd(date, monthCount))).toEqual(
      ALL_START_DATES.map((date) => getExpectedPeriodEnd(date, monthCount)),
    );
  },
);

test('a month counts as full on the last day of its period and not before', () => {
  fc.assert(
    fc.property(dateArbitrary, monthCountArbitrary, (from, monthCount) => {
      const to = getPeriodEnd(from, monthCount);
      expect(countFullMonths({ from, to })).toBe(monthCount);
      expect(countFullMonths({ from, to: addDays(to, -1) })).toBe(monthCount - 1);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['2026-08-28', '2027-02-27'],
  ['2026-08-29', '2027-02-28'],
  ['2026-08-31', '2027-02-28'],
  ['2027-08-31', '2028-02-29'],
])('the waiting period from %s ends on %s', (startDate, expected) => {
  expect(getWaitingPeriodEnd(startDate)).toBe(expected);
});

test('a partial month is weighted by its days', () => {
  expect(countWeightedMonths({ from: '2027-01-01', to: '2027-04-15' })).toBe(3.5);
});
