import * as fc from 'fast-check';

import { calculateLedger, getLedgerYear } from '@/lib/account/ledger';
import { addDays } from '@/lib/calendar/dates';
import { convertDays } from '@/lib/law/partTime';
import { buildAccount } from '@/test/support/builders';

const FIVE_TO_THREE = { days: 30, oldDaysPerWeek: 5, newDaysPerWeek: 3 };

test('the plain conversion rounds to two decimals', () => {
  expect(convertDays({ days: 25, oldDaysPerWeek: 6, newDaysPerWeek: 4 }).value).toBe(16.67);
});

test.each([
  [0, 24],
  [10, 14],
  [20, 6],
  [30, 0],
])('%i days taken before a change on 1 July leave %i', (takenBefore, expected) => {
  expect(convertDays({ ...FIVE_TO_THREE, changeDate: '2027-07-01', takenBefore }).value).toBe(
    expected,
  );
});

test('a change on 1 January converts the whole year', () => {
  expect(convertDays({ ...FIVE_TO_THREE, changeDate: '2027-01-01' }).value).toBe(18);
});

test('days taken beyond the earned share get the notice that the law is unsettled', () => {
  const { notices } = convertDays({ ...FIVE_TO_THREE, changeDate: '2027-07-01', takenBefore: 20 });
  expect(notices).toMatchObject([{ id: 'takenAheadUnsettled' }]);
});

test('the calculator and the account agree for any change date', () => {
  const inputArbitrary = fc.record({
    changeDate: fc.integer({ min: 1, max: 364 }).map((offset) => addDays('2027-01-01', offset)),
    newDaysPerWeek: fc.integer({ min: 1, max: 6 }),
    takenBefore: fc.integer({ min: 0, max: 30 }),
  });
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const workdays = [1, 2, 3, 4, 5, 6].slice(0, input.newDaysPerWeek);
      const account = buildAccount({
        profile: {
          changes: [
            { from: input.changeDate, state: 'DE-NW', workdays, contractDays: 6 * workdays.length },
          ],
        },
        years: [{ year: 2027, usedBefore: input.takenBefore }],
      });
      expect(getLedgerYear(calculateLedger(account, '2027-01-08'), 2027).remaining).toBe(
        convertDays({ ...FIVE_TO_THREE, ...input }).value,
      );
    }),
  );
});
