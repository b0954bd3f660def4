import type { Profile } from './profile';
import { compareDates, type IsoDate } from '../calendar/dates';

export function removeOwnDaysOff(profile: Profile, dates: readonly IsoDate[]): Profile {
  return { ...profile, ownDaysOff: profile.ownDaysOff.filter(({ date }) => !dates.includes(date)) };
}

export function addOwnDaysOff(profile: Profile, dates: readonly IsoDate[], name: string): Profile {
  const ownDaysOff = [
    ...removeOwnDaysOff(profile, dates).ownDaysOff,
    ...dates.map((date) => ({ date, name })),
  ];
  return { ...profile, ownDaysOff: ownDaysOff.sort((a, b) => compareDates(a.date, b.date)) };
}
