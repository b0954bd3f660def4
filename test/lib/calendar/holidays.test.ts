import { getYear } from '@/lib/calendar/dates';
import { getEasterSunday } from '@/lib/calendar/easter';
import { getHolidays } from '@/lib/calendar/holidays';
import { STATE_CODES } from '@/lib/calendar/states';
import { SUPPORTED_YEARS } from '@/lib/calendar/supportedYears';
import { getLocale } from '@/lib/i18n/i18n';
import cases from '@/test/cases/holidays.json';

test.each(STATE_CODES)('%s has exactly the published holidays from 2026 to 2030', (state) => {
  const actual = SUPPORTED_YEARS.flatMap((year) => getHolidays(state, year)).map(
    ({ date, name }) => [
      date,
      getLocale('de').t(`occasions.${name}`),
      getLocale('en').t(`occasions.${name}`),
    ],
  );
  const expected = cases.stateWide
    .filter(({ states = STATE_CODES }) => states.includes(state))
    .map(({ date, nameDe, nameEn }) => [date, nameDe, nameEn]);
  expect(actual).toEqual(expected);
});

test.each(cases.local)(
  'the ticked local holiday $id is on $date in $states',
  ({ id, date, states }) => {
    const localHolidays = getHolidays(states[0], getYear(date), [id]).filter(
      ({ isLocal }) => isLocal,
    );
    expect(localHolidays).toMatchObject([{ name: id, date }]);
  },
);

test('a local holiday of another state is ignored', () => {
  expect(getHolidays('DE-HH', 2027, ['assumption'])).toEqual(getHolidays('DE-HH', 2027));
});

test.each(['1954-04-18', '1981-04-19', '2038-04-25'])(
  'Easter is on %s, an edge of the Gauss algorithm',
  (date) => {
    expect(getEasterSunday(getYear(date))).toBe(date);
  },
);
