import { updateProfile } from '@/lib/account/account';
import { calculateLedger, getLedgerYear } from '@/lib/account/ledger';
import { listYearChanges } from '@/lib/account/ledgerComparison';
import { startNewJob } from '@/lib/account/newJob';
import { addTermsChange, correctTerms } from '@/lib/account/terms';
import { buildAccount } from '@/test/support/builders';

const PART_TIME = { state: 'DE-NW', workdays: [1, 2, 3], contractDays: 18 };
const account = buildAccount({ entries: [{ from: '2027-06-07', to: '2027-06-11' }] });
const changed = updateProfile(account, addTermsChange(account.profile, '2027-07-01', PART_TIME));

test('a dated change does not recount earlier leave', () => {
  expect(changed.entries[0].days).toBe(5);
});

test('losing a local holiday from a date does not recount earlier leave', () => {
  const munich = buildAccount({
    profile: { state: 'DE-BY', localHolidays: ['assumption'] },
    entries: [
      { from: '2028-08-14', to: '2028-08-18' },
      { from: '2029-08-13', to: '2029-08-17' },
    ],
  });
  const nuremberg = {
    state: 'DE-BY',
    workdays: [1, 2, 3, 4, 5],
    contractDays: 30,
    localHolidays: [],
  };
  expect(
    updateProfile(munich, addTermsChange(munich.profile, '2029-01-01', nuremberg)).entries,
  ).toMatchObject([{ days: 4 }, { days: 5 }]);
});

test('a correction recounts earlier leave', () => {
  expect(
    updateProfile(account, correctTerms(account.profile, '2027-07-01', PART_TIME)).entries[0].days,
  ).toBe(3);
});

test('a correction replaces only the period in force', () => {
  expect(
    correctTerms(changed.profile, '2027-09-01', { ...PART_TIME, contractDays: 19 }),
  ).toMatchObject({
    contractDays: 30,
    changes: [{ from: '2027-07-01', contractDays: 19 }],
  });
});

test('years with the same effect are merged in the preview', () => {
  const [before, after] = [account, changed].map((data) => calculateLedger(data, '2027-01-08'));
  expect(listYearChanges(before, after, 2027)).toMatchObject([
    { firstYear: 2027, lastYear: 2027 },
    { firstYear: 2028, lastYear: 2030 },
  ]);
});

test('a new job clears the carried, used and adjusted days of the old one', () => {
  const oldJob = buildAccount({
    profile: { endDate: '2027-09-30' },
    years: [{ year: 2027, carriedOver: 4, usedBefore: 12, adjustment: 2 }],
  });
  const newJob = startNewJob(oldJob, {
    ...PART_TIME,
    startDate: '2027-10-01',
    localHolidays: [],
    twelfthsClause: false,
  });
  expect(getLedgerYear(calculateLedger(newJob, '2027-10-04'), 2027)).toMatchObject({
    entitlement: 5,
    remaining: 5,
  });
});
