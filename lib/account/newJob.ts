import { updateProfile, type Account } from './account';
import type { Profile, Terms } from './profile';
import type { IsoDate } from '../calendar/dates';

export type NewJob = Terms &
  Pick<Profile, 'localHolidays' | 'twelfthsClause'> & { startDate: IsoDate };

/** Resets everything that the previous employer determined. Entries and personal data are kept. */
export function startNewJob(account: Account, job: NewJob): Account {
  return updateProfile(
    { ...account, years: [] },
    {
      ...job,
      endDate: null,
      changes: [],
      christmasEve: 1,
      newYearsEve: 1,
      ownDaysOff: account.profile.ownDaysOff.filter(({ date }) => date < job.startDate),
    },
  );
}
