import { saveEntries } from '@/lib/account/account';
import { createEntry } from '@/lib/account/leaveEntry';
import { getLeaveYear } from '@/lib/account/leaveYear';
import { createProfile } from '@/lib/account/profile';
import { createWorkCalendar } from '@/lib/calendar/workCalendar';
import { calculateProRata } from '@/lib/law/proRata';
import { createScenario } from '@/lib/planner/scenario';
import { EMPTY_DATA } from '@/lib/storage/appData';

export const CREATED_AT = '2027-01-08T10:00:00.000Z';

/** North Rhine-Westphalia, Monday to Friday, 30 days, opened in 2027. */
function buildProfile(fields = {}) {
  return createProfile({
    id: 'profile',
    state: 'DE-NW',
    workdays: [1, 2, 3, 4, 5],
    contractDays: 30,
    firstYear: 2027,
    adConsent: 'denied',
    ...fields,
  });
}

export function buildCalendar(profileFields = {}) {
  return createWorkCalendar(buildProfile(profileFields));
}

export function buildEntry({ from, to = from, ...fields }) {
  return createEntry({ id: `entry-${from}`, from, to, ...fields });
}

export function buildAccount({ profile = {}, years = [], entries = [] } = {}) {
  const account = {
    profile: buildProfile(profile),
    years: years.map(({ year }) => getLeaveYear(years, year)),
    entries: [],
  };
  return saveEntries(account, entries.map(buildEntry));
}

export function buildScenario({
  id = 'scenario',
  name = 'May',
  entries = [{ from: '2027-05-07' }],
} = {}) {
  return createScenario({
    id,
    name,
    budget: 3,
    createdAt: CREATED_AT,
    entries: buildAccount({ entries }).entries,
  });
}

export function buildResult({ id = 'result', startDate = '2027-08-01' } = {}) {
  const inputs = { year: 2027, startDate, daysPerWeek: 5, contractDays: 30 };
  const { value, steps, notices } = calculateProRata(inputs);
  return { id, kind: 'prorata', inputs, output: value, createdAt: CREATED_AT, steps, notices };
}

export function buildData({ profile, years, entries, ...records } = {}) {
  return { ...EMPTY_DATA, ...buildAccount({ profile, years, entries }), ...records };
}

export function createIdGenerator() {
  let count = 0;
  return () => `id-${++count}`;
}
