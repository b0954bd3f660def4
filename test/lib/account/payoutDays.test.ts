import { getPayoutDays } from '@/lib/account/payoutDays';
import { buildAccount } from '@/test/support/builders';

test('days that will lapse before the last day are offered separately', () => {
  const account = buildAccount({
    profile: { endDate: '2027-09-30' },
    years: [{ year: 2027, carriedOver: 4 }],
    entries: [{ from: '2027-05-07' }],
  });
  expect(getPayoutDays(account, '2027-01-08')).toEqual({
    date: '2027-09-30',
    remainingDays: 29,
    plannedDays: 1,
    lapsedDays: 4,
  });
});

test('a last day in the next year includes the rest of this year', () => {
  const account = buildAccount({
    profile: { endDate: '2028-02-29' },
    years: [{ year: 2027, usedBefore: 24 }],
  });
  expect(getPayoutDays(account, '2027-12-01').remainingDays).toBe(11);
});

test('planned days beyond the entitlement are not offered', () => {
  const account = buildAccount({
    years: [{ year: 2027, usedBefore: 28 }],
    entries: [{ from: '2027-06-07', to: '2027-06-11' }],
  });
  expect(getPayoutDays(account, '2027-01-08')).toMatchObject({ remainingDays: 0, plannedDays: 2 });
});
