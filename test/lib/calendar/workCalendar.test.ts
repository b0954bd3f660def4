import { buildCalendar } from '@/test/support/builders';

const moveToBerlin = {
  state: 'DE-BY',
  changes: [{ from: '2027-03-01', state: 'DE-BE', workdays: [1, 2, 3, 4] }],
};

test.each([
  ['a workday', {}, '2027-05-07', 1],
  ['a Saturday', {}, '2027-05-08', 0],
  ['a holiday', {}, '2027-05-06', 0],
  ['Christmas Eve by default', {}, '2027-12-24', 1],
  ['a half-cost eve', { newYearsEve: 0.5 }, '2027-12-31', 0.5],
  ['a half-cost eve on a Sunday', { christmasEve: 0.5 }, '2028-12-24', 0],
  ['an unnamed own day off', { ownDaysOff: [{ date: '2027-06-09', name: '' }] }, '2027-06-09', 0],
  ['a holiday of the old state before a move', moveToBerlin, '2027-01-06', 0],
  ['a holiday of the old state after a move', moveToBerlin, '2027-05-27', 1],
  ['a holiday of the new state', moveToBerlin, '2027-03-08', 0],
  ['a dropped weekday before the change', moveToBerlin, '2027-02-26', 1],
  ['a dropped weekday after the change', moveToBerlin, '2027-03-05', 0],
])('the cost of %s', (_name, profile, date, expected) => {
  expect(buildCalendar(profile).getDay(date).cost).toBe(expected);
});

test('getDays includes both ends across New Year', () => {
  const days = buildCalendar().getDays({ from: '2028-12-31', to: '2029-01-02' });
  expect(days.map(({ date }) => date)).toEqual(['2028-12-31', '2029-01-01', '2029-01-02']);
});
