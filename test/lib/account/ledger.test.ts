import * as fc from 'fast-check';

import { calculateLedger, getLedgerYear } from '@/lib/account/ledger';
import { buildStatement } from '@/lib/account/statement';
import { addDays, countDaysBetween } from '@/lib/calendar/dates';
import table from '@/test/cases/account.json';
import { accountArbitrary, dateArbitrary } from '@/test/support/arbitraries';
import { buildAccount } from '@/test/support/builders';

const calculateYear = (year, today, records) =>
  getLedgerYear(calculateLedger(buildAccount(records), today), year);

test.each(table.cases)('$name', ({ today, expected, ...records }) => {
  const ledger = calculateLedger(buildAccount(records), today);
  const actual = Object.fromEntries(
    ledger.map((row) => [row.year, { ...row, used: row.taken + row.planned }]),
  );
  expect(actual).toMatchObject(expected);
});

test('an overdraft is not carried', () => {
  expect(
    calculateYear(2028, '2028-01-10', { years: [{ year: 2027, usedBefore: 33 }] }).remaining,
  ).toBe(30);
});

test('days without a deadline survive the lapse of the next carry-over', () => {
  const years = [{ year: 2027, carriedOver: 5, carryExpiry: 'never' }];
  expect(calculateYear(2028, '2028-04-01', { years })).toMatchObject({
    carriedOver: 35,
    lapsed: 30,
    remaining: 35,
  });
});

test('carried days do not lapse if the employment ends before their deadline', () => {
  const records = { profile: { endDate: '2027-02-28' }, years: [{ year: 2027, carriedOver: 4 }] };
  expect(calculateYear(2027, '2027-05-03', records)).toMatchObject({ lapsed: 0, remaining: 9 });
});

test('illness extends a deadline only once', () => {
  const entries = ['2027-03-31', '2028-03-31'].map((from) => ({
    from,
    sick: [{ from, to: from }],
  }));
  expect(
    calculateYear(2028, '2028-04-03', { years: [{ year: 2027, carriedOver: 4 }], entries }).lapsed,
  ).toBe(4);
});

test('carried days taken before going part-time do not count as taken ahead', () => {
  const records = {
    profile: {
      changes: [{ from: '2027-07-01', state: 'DE-NW', workdays: [1, 2, 3], contractDays: 18 }],
    },
    years: [{ year: 2027, carriedOver: 5 }],
    entries: [{ from: '2027-02-01', to: '2027-02-26' }],
  };
  expect(calculateYear(2027, '2027-07-05', records)).toMatchObject({
    entitlement: 24,
    remaining: 9,
  });
});

test('undated days taken after a change of the week are not revalued', () => {
  const records = {
    profile: {
      changes: [{ from: '2027-02-01', state: 'DE-NW', workdays: [1, 2, 3], contractDays: 18 }],
    },
    years: [{ year: 2027, usedBefore: 17, usedAfterChange: 16 }],
  };
  expect(calculateYear(2027, '2027-09-15', records)).toMatchObject({
    entitlement: 19,
    remaining: 2,
  });
});

test('the revalued entitlement is rounded only once', () => {
  const change = {
    from: '2027-02-08',
    state: 'DE-NW',
    workdays: [1, 2, 3, 4, 5, 6],
    contractDays: 36,
  };
  const records = { profile: { changes: [change] }, years: [{ year: 2027, usedBefore: 4 }] };
  expect(calculateYear(2027, '2027-01-08', records).remaining).toBe(31.2);
});

test('typing the carried total keeps the later deadline of older days', () => {
  const years = [
    { year: 2027, carriedOver: 5, carryExpiry: 'never' },
    { year: 2028, carriedOver: 7 },
  ];
  expect(calculateYear(2028, '2028-04-03', { years }).lapsed).toBe(2);
});

describe('for any account', () => {
  const checkEachYear = (checkYear) =>
    fc.assert(
      fc.property(accountArbitrary, dateArbitrary, (account, today) =>
        calculateLedger(account, today).forEach(checkYear),
      ),
    );

  test('the terms add up to the remaining days', () => {
    checkEachYear(({ entitlement, carriedOver, adjustment, taken, planned, lapsed, remaining }) => {
      expect(entitlement + carriedOver + adjustment - taken - planned - lapsed).toBeCloseTo(
        remaining,
        6,
      );
    });
  });

  test('the valid unused credits add up to the remaining days', () => {
    checkEachYear(({ carried, ownBalance, remaining }) => {
      const valid = carried.filter(({ status }) => status !== 'lapsed');
      expect(valid.reduce((sum, { unused }) => sum + unused, ownBalance)).toBeCloseTo(remaining, 6);
    });
  });

  test('the statement ends at the remaining days', () => {
    checkEachYear((ledgerYear) =>
      expect(buildStatement(ledgerYear).at(-1).balance).toBe(ledgerYear.remaining),
    );
  });

  test('splitting the entries changes no balance', () => {
    const getBalances = (account, today) =>
      calculateLedger(account, today).map((row) => ({ ...row, charges: null }));
    const splitEntry = (entry, offset) => {
      const to = addDays(entry.from, offset % countDaysBetween(entry.from, entry.to));
      return [
        { ...entry, to, halfLast: false },
        { ...entry, from: addDays(to, 1), halfFirst: false },
      ];
    };
    fc.assert(
      fc.property(accountArbitrary, dateArbitrary, fc.nat(), (account, today, offset) => {
        const entries = account.entries.flatMap((entry) => splitEntry(entry, offset));
        expect(getBalances({ ...account, entries }, today)).toEqual(getBalances(account, today));
      }),
    );
  });
});
