import {
  addDays,
  addMonths,
  countDaysBetween,
  getLocalDate,
  getMillisecondsUntilMidnight,
  getWeekday,
  isValidDate,
} from '@/lib/calendar/dates';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
  ['2027-5-7', false],
])('isValidDate(%s) is %s', (text, expected) => {
  expect(isValidDate(text)).toBe(expected);
});

test.each([
  ['2027-03-13', '2027-03-15'],
  ['2027-03-27', '2027-03-29'],
  ['2027-04-03', '2027-04-05'],
  ['2027-12-31', '2028-01-02'],
])('two days separate %s and %s across a clock or year change', (from, to) => {
  expect([addDays(from, 2), countDaysBetween(from, to)]).toEqual([to, 2]);
});

test('addMonths ends on the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('Sunday is weekday 0', () => {
  expect(getWeekday('2027-01-03')).toBe(0);
});

test.each([0, 23])('getLocalDate uses the device time zone at hour %i', (hour) => {
  expect(getLocalDate(new Date(2027, 11, 31, hour, 30))).toBe('2027-12-31');
});

test('getMillisecondsUntilMidnight counts to local midnight', () => {
  expect(getMillisecondsUntilMidnight(new Date(2027, 11, 31, 23, 59))).toBe(60_000);
});
