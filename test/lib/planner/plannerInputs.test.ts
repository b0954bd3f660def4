import { calculateLedger } from '@/lib/account/ledger';
import { getDefaultRange } from '@/lib/planner/defaultRange';
import { getAvailableBudget, listSpendingLimits } from '@/lib/planner/planBudget';
import { listPlanDeadlines } from '@/lib/planner/planDeadlines';
import { listSchoolBlocks } from '@/lib/planner/schoolFilter';
import { buildAccount } from '@/test/support/builders';

const buildLedger = (today, figures) =>
  calculateLedger(buildAccount({ years: [{ year: 2027, ...figures }] }), today);

test.each([
  ['2027-09-30', '2027-12-31'],
  ['2027-10-01', '2028-09-30'],
  ['2030-11-01', '2030-12-31'],
])('the default range from %s ends on %s', (from, to) => {
  expect(getDefaultRange(from)).toEqual({ from, to });
});

test('the budget is what the account has left, in half days', () => {
  expect(
    getAvailableBudget(
      buildLedger('2027-01-08', { entitlement: 20.83 }),
      getDefaultRange('2027-01-08'),
    ),
  ).toBe(20.5);
});

test('the budget comes from the next year if this one is used up', () => {
  expect(
    getAvailableBudget(
      buildLedger('2027-11-01', { usedBefore: 30 }),
      getDefaultRange('2027-11-01'),
    ),
  ).toBe(30);
});

test('the budget excludes carried days that lapse before the range', () => {
  expect(
    getAvailableBudget(
      buildLedger('2027-01-08', { carriedOver: 5 }),
      getDefaultRange('2027-06-01'),
    ),
  ).toBe(30);
});

test('a range across New Year may spend only this year’s balance before it', () => {
  expect(
    listSpendingLimits(
      buildLedger('2027-11-01', { usedBefore: 28 }),
      getDefaultRange('2027-11-01'),
    ),
  ).toEqual([{ date: '2027-12-31', days: 2 }]);
});

test('carried days at risk become a deadline', () => {
  expect(
    listPlanDeadlines(buildLedger('2027-01-08', { carriedOver: 3 }), getDefaultRange('2027-01-08')),
  ).toEqual([{ days: 3, deadline: '2027-03-31' }]);
});

test('a range across New Year must use this year’s days first', () => {
  expect(
    listPlanDeadlines(buildLedger('2027-11-01', { usedBefore: 22 }), getDefaultRange('2027-11-01')),
  ).toEqual([{ days: 8, deadline: '2027-12-31' }]);
});

test('the filter "only" blocks term time', () => {
  expect(listSchoolBlocks('only', 'DE-BY', { from: '2027-07-01', to: '2027-09-30' })).toEqual([
    { from: '2027-07-01', to: '2027-08-01' },
    { from: '2027-09-14', to: '2027-09-30' },
  ]);
});

test('the filter "avoid" does not treat unknown dates as term time', () => {
  const range = { from: '2030-06-01', to: '2030-08-31' };
  expect(listSchoolBlocks('avoid', 'DE-RP', range)).toEqual([range]);
});
