import type { Profile } from './profile';
import { getProRataInput } from './proRataInput';
import { getTermsOn } from './terms';
import { addDays, getYear, type IsoDate } from '../calendar/dates';
import { getNearestSupportedYear, isSupportedYear } from '../calendar/supportedYears';
import { calculateEntitlement, type EntitlementInput } from '../law/entitlement';
import type { ConversionInput } from '../law/partTime';
import type { ProRataInput } from '../law/proRata';

export function getEntitlementDefaults(profile: Profile, date: IsoDate): EntitlementInput {
  const { workdays, contractDays } = getTermsOn(profile, date);
  const { ageOnNewYear, disabilityMonths, startDate } = getProRataInput(
    profile,
    getNearestSupportedYear(date),
  );
  return { daysPerWeek: workdays.length, contractDays, ageOnNewYear, disabilityMonths, startDate };
}

/** The leaving year, else the joining year, else the current year. */
export function getDefaultProRataYear(
  { startDate, endDate }: Pick<Profile, 'startDate' | 'endDate'>,
  today: IsoDate,
): number {
  const date = [endDate, startDate].find(
    (candidate) => candidate && isSupportedYear(getYear(candidate)),
  );
  return getNearestSupportedYear(date ?? today);
}

/** The calculator assumes constant terms. */
export function getProRataDefaults(profile: Profile, today: IsoDate): ProRataInput {
  return { ...getProRataInput(profile, getDefaultProRataYear(profile, today)), changes: [] };
}

/** The profile's first change of the week from this year on, else a typical change. */
export function getConversionDefaults(profile: Profile, today: IsoDate): ConversionInput {
  const change = profile.changes.find(
    ({ from, workdays }) =>
      getYear(from) >= getYear(today) &&
      workdays.length !== getTermsOn(profile, addDays(from, -1)).workdays.length,
  );
  const oldTerms = getEntitlementDefaults(profile, change ? addDays(change.from, -1) : today);
  const typicalWeek = oldTerms.daysPerWeek === 5 ? 4 : 5;
  return {
    days: calculateEntitlement(oldTerms).value,
    oldDaysPerWeek: oldTerms.daysPerWeek,
    newDaysPerWeek: change?.workdays.length ?? typicalWeek,
  };
}
