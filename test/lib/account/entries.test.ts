import { deductFromUndatedDays, saveEntries } from '@/lib/account/account';
import { findBookingProblem, findEntryProblem } from '@/lib/account/entryProblem';
import { calculateLedger } from '@/lib/account/ledger';
import { listNewOverdrafts } from '@/lib/account/ledgerComparison';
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

test('the overdraft counts carried days that will have lapsed', () => {
  const account = buildAccount({ years: [{ year: 2027, entitlement: 3, carriedOver: 10 }] });
  const [before, after] = [account, saveEntries(account, [week])].map((data) =>
    calculateLedger(data, '2027-01-08'),
  );
  expect(listNewOverdrafts(before, after)).toEqual([{ year: 2027, days: 2 }]);
});
