import type { Profile } from './profile';
import { getProRataInput } from './proRataInput';
import { getTermsOn } from './terms';
import { getYear, type IsoDate } from '../calendar/dates';
import { getNearestSupportedYear, isSupportedYear } from '../calendar/supportedYears';
import type { EntitlementInput } from '../law/entitlement';
import type { ProRataInput } from '../law/proRata';

export function getEntitlementDefaults(profile: Profile, today: IsoDate): EntitlementInput {
  const { workdays, contractDays } = getTermsOn(profile, today);
  const { ageOnNewYear, disabilityMonths, startDate } = getProRataInput(
    profile,
    getNearestSupportedYear(today),
  );
  return { daysPerWeek: workdays.length, contractDays, ageOnNewYear, disabilityMonths, startDate };
}

/** Opens on the leaving year, else the joining year, else the current year. The terms are constant. */
export function getProRataDefaults(profile: Profile, today: IsoDate): ProRataInput {
  const date = [profile.endDate, profile.startDate].find(
    (candidate) => candidate && isSupportedYear(getYear(candidate)),
  );
  return { ...getProRataInput(profile, getNearestSupportedYear(date ?? today)), changes: [] };
}
