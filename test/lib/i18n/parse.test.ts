import * as fc from 'fast-check';

import { formatNumericDate, FORMATTERS } from '@/lib/i18n/formatter';
import { parseDate, parseDays, parseMoney } from '@/lib/i18n/parse';
import table from '@/test/cases/typedInput.json';
import { dateArbitrary } from '@/test/support/arbitraries';

const PARSERS = {
  money: parseMoney,
  days: parseDays,
  date: (text) => parseDate(text, '2027-01-07'),
};

test.each(table.cases)('$field "$text" reads as $expected', ({ field, text, expected }) => {
  expect(PARSERS[field](text)).toEqual(
    expected === null ? { problem: expect.any(String) } : { value: expected },
  );
});

test.each(Object.keys(PARSERS))('empty %s is not given', (field) => {
  expect(PARSERS[field]('  ')).toEqual({ value: null });
});

test.each([
  ['money', '1.000.000', 100_000_000],
  ['money', 'EUR 3250', 325_000],
  ['days', '1.500', 1.5],
  ['days', '30 Tage', 30],
  ['days', '2½', 2.5],
  ['date', '7,5,27', '2027-05-07'],
  ['date', '7.5.', '2027-05-07'],
  ['date', ' 7. 5. 2027 ', '2027-05-07'],
  ['date', '1.1.30', '2030-01-01'],
  ['date', '1.1.31', '1931-01-01'],
  ['date', '3 OKT 2027', '2027-10-03'],
  ['date', 'August 1st, 2027', '2027-08-01'],
  ['date', '05/05/2027', '2027-05-05'],
])('%s %j reads as %j', (field, text, value) => {
  expect(PARSERS[field](text)).toEqual({ value });
});

test.each([
  ['money', '0,750', 'tooManyDecimals'],
  ['money', '€', 'notANumber'],
  ['days', '-1', 'negative'],
  ['date', '03/04/2027', 'ambiguousDate'],
  ['date', '12/25/2027', 'noSuchDate'],
  ['date', 'tomorrow', 'notADate'],
])('%s %j has the problem %s', (field, text, problem) => {
  expect(PARSERS[field](text)).toEqual({ problem });
});

test.each([
  ['5.1.', '2027-11-22', { value: '2028-01-05' }],
  ['7.6.', '2027-09-15', { value: '2027-06-07' }],
  ['1.10.', null, { problem: 'missingYear' }],
])('"%s" with the reference date %s gives %j', (text, referenceDate, expected) => {
  expect(parseDate(text, referenceDate)).toEqual(expected);
});

test.each(Object.entries(FORMATTERS))(
  'dates and amounts formatted in %s read back the same',
  (_language, formatter) => {
    fc.assert(
      fc.property(dateArbitrary, fc.nat(100_000_000), (date, cents) => {
        for (const formatDate of [
          formatNumericDate,
          formatter.formatDate,
          formatter.formatFullDate,
          formatter.formatShortDate,
        ]) {
          expect(PARSERS.date(formatDate(date))).toEqual({ value: date });
        }
        expect(parseMoney(formatter.formatMoney(cents))).toEqual({ value: cents });
      }),
    );
  },
);
