import { getLastKnownSchoolDate, getSchoolHolidays } from '@/lib/calendar/schoolHolidays';
import { STATE_CODES } from '@/lib/calendar/states';
import { SUPPORTED_RANGE } from '@/lib/calendar/supportedYears';
import cases from '@/test/cases/schoolHolidays.json';

test.each(STATE_CODES)('the table of %s matches the published periods', (state) => {
  const actual = getSchoolHolidays(state, SUPPORTED_RANGE)
    .filter(({ kind }) => state !== 'DE-BY' || kind !== 'freeDay')
    .map(({ kind, from, to }) => [state, kind, from, to]);
  expect(actual).toEqual(cases.periods.filter(([code]) => code === state));
});

test('Bavarian schools close on Repentance Day', () => {
  expect(getSchoolHolidays('DE-BY', { from: '2027-11-10', to: '2027-11-30' })).toEqual([
    { kind: 'freeDay', from: '2027-11-17', to: '2027-11-17' },
  ]);
});

test.each([
  ['DE-BY', '2030-09-09'],
  ['DE-RP', '2030-04-30'],
  ['DE-SH', '2031-01-06'],
])('the data of %s ends on %s', (state, expected) => {
  expect(getLastKnownSchoolDate(state)).toBe(expected);
});
