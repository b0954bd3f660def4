import { countChargedDays } from './entryCost';
import type { LeaveEntry } from './leaveEntry';
import { getLeaveYear, type LeaveYear } from './leaveYear';
import type { Profile } from './profile';
import { sortByStart } from '../calendar/dateRange';
import { createWorkCalendar } from '../calendar/workCalendar';

export interface Account {
  profile: Profile;
  years: LeaveYear[];
  entries: LeaveEntry[];
}

function recountEntries(profile: Profile, entries: readonly LeaveEntry[]): LeaveEntry[] {
  const calendar = createWorkCalendar(profile);
  return entries.map((entry) => ({ ...entry, days: countChargedDays(calendar, entry) }));
}

export function updateProfile(account: Account, fields: Partial<Profile>): Account {
  const profile = { ...account.profile, ...fields };
  return { ...account, profile, entries: sortByStart(recountEntries(profile, account.entries)) };
}

export function updateLeaveYear(
  account: Account,
  year: number,
  fields: Partial<LeaveYear>,
): Account {
  const otherYears = account.years.filter((record) => record.year !== year);
  const years = [...otherYears, { ...getLeaveYear(account.years, year), ...fields }];
  return { ...account, years: years.sort((a, b) => a.year - b.year) };
}

export function deleteEntries(account: Account, entries: readonly LeaveEntry[]): Account {
  const ids = new Set(entries.map((entry) => entry.id));
  return { ...account, entries: account.entries.filter((entry) => !ids.has(entry.id)) };
}

/** Inserts `entries`, replacing any with the same id, so that a retry is idempotent. */
export function saveEntries(account: Account, entries: readonly LeaveEntry[]): Account {
  const otherEntries = deleteEntries(account, entries).entries;
  return {
    ...account,
    entries: sortByStart([...otherEntries, ...recountEntries(account.profile, entries)]),
  };
}
