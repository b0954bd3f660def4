import { ledger } from '@/lib/account/ledger';
import { holidaysIn } from '@/lib/calendar/holidays';
import { workCalendar } from '@/lib/calendar/workCalendar';
import { calendarFile } from '@/lib/exchange/calendarFile';
import { entitlement } from '@/lib/law/entitlement';
import { payout, vacationPay } from '@/lib/law/pay';
import { proRata } from '@/lib/law/proRata';
import { waitingPeriodEnd } from '@/lib/law/waitingPeriod';

const profile = {
  state: 'DE-BY',
  workdays: [1, 2, 3, 4, 5],
  contractDays: 30,
  firstYear: 2027,
  changes: [],
};
const entries = [{ from: '2027-05-07', to: '2027-05-07' }];
const pay = { earningsCents: 975_000, daysPerWeek: 5, days: 10 };

test.each([
  ['holidaysIn', () => holidaysIn('DE-BY', 2027).length, 12],
  ['workCalendar', () => workCalendar(profile).getDay('2027-12-24').cost, 1],
  ['waitingPeriodEnd', () => waitingPeriodEnd('2026-03-01'), '2026-08-31'],
  ['entitlement', () => entitlement({ daysPerWeek: 5 }).value, 20],
  ['proRata', () => proRata({ year: 2026, startDate: '2026-08-01', daysPerWeek: 5 }).value, 8.33],
  ['vacationPay', () => vacationPay(pay).value, 150_000],
  ['payout', () => payout(pay).value, 150_000],
  [
    'ledger',
    () => ledger({ profile, years: [{ year: 2027 }], entries }, '2027-01-08')[1].remaining,
    29,
  ],
  ['calendarFile', () => calendarFile([], '2027-01-08T10:00:00Z').slice(0, 15), 'BEGIN:VCALENDAR'],
])('the stable alias %s accepts input without optional fields', (_name, callAlias, expected) => {
  expect(callAlias()).toBe(expected);
});
