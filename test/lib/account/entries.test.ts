import { saveEntries } from '@/lib/account/account';
import { findBookingProblem, findEntryProblem } from '@/lib/account/entryProblem';
import { calculateLedger, getLedgerYear } from '@/lib/account/ledger';
import { listNewOverdrafts } from '@/lib/account/ledgerComparison';
import { deductFromUndatedDays } from '@/lib/account/undatedDays';
import { buildAccount, buildCalendar, buildEntry } from '@/test/support/builders';

const calendar = buildCalendar();
const week = buildEntry({ from: '2027-06-07', to: '2027-06-11' });

test('an overlap names the conflicting entry', () => {
  expect(findEntryProblem(calendar, [week], buildEntry({ from: '2027-06-11' }))).toEqual({
    id: 'overlap',
    conflict: week,
  });
});

test('an edited entry does not overlap itself', () => {
  expect(findEntryProblem(calendar, [week], { ...week, to: '2027-06-14' })).toBeNull();
});

test('a weekend has no working days', () => {
  expect(
    findEntryProblem(calendar, [], buildEntry({ from: '2027-06-12', to: '2027-06-13' })),
  ).toEqual({ id: 'noWorkingDays' });
});

test('an illness may cover the whole leave and outlast it', () => {
  expect(
    findEntryProblem(calendar, [], { ...week, sick: [{ from: week.from, to: '2027-06-22' }] }),
  ).toBeNull();
});

test('a booking after the last day of employment is refused', () => {
  expect(findBookingProblem(buildCalendar({ endDate: '2027-06-10' }), [], week)).toEqual({
    id: 'outsideEmployment',
  });
});

test('saving the same entry twice makes one record', () => {
  expect(saveEntries(saveEntries(buildAccount(), [week]), [week]).entries).toEqual([
    { ...week, days: 5 },
  ]);
});

test('dating undated leave reduces the undated days', () => {
  const account = buildAccount({ years: [{ year: 2027, usedBefore: 17 }] });
  expect(deductFromUndatedDays(account, week).years[0].usedBefore).toBe(12);
});

test.each([
  ['before', '2027-06-07', '2027-06-11'],
  ['across', '2027-06-28', '2027-07-07'],
  ['after', '2027-08-02', '2027-08-11'],
])('dating undated leave %s a change of the week keeps the balance', (_name, from, to) => {
  const account = buildAccount({
    profile: {
      changes: [{ from: '2027-07-01', state: 'DE-NW', workdays: [1, 2, 3], contractDays: 18 }],
    },
    years: [{ year: 2027, usedBefore: 26, usedAfterChange: 6 }],
  });
  const entry = buildEntry({ from, to });
  const dated = saveEntries(deductFromUndatedDays(account, entry), [entry]);
  expect(getLedgerYear(calculateLedger(dated, '2027-09-15'), 2027).remaining).toBe(0);
});

test('the overdraft counts carried days that will have lapsed', () => {
  const account = buildAccount({ years: [{ year: 2027, entitlement: 3, carriedOver: 10 }] });
  const [before, after] = [account, saveEntries(account, [week])].map((data) =>
    calculateLedger(data, '2027-01-08'),
  );
  expect(listNewOverdrafts(before, after)).toEqual([{ year: 2027, days: 2 }]);
});
