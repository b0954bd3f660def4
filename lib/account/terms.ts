import type { Profile, Terms } from './profile';
import { sortByStart } from '../calendar/dateRange';
import type { IsoDate } from '../calendar/dates';
import { findChangeInForce } from '../calendar/workPattern';
import { convertDays } from '../law/partTime';

export function getTermsOn(profile: Profile, date: IsoDate): Required<Terms> {
  const {
    state,
    workdays,
    contractDays,
    localHolidays = profile.localHolidays,
  } = findChangeInForce(profile.changes, date) ?? profile;
  return { state, workdays, contractDays, localHolidays };
}

function hasSameElements<Item>(a: readonly Item[], b: readonly Item[]): boolean {
  return a.length === b.length && a.every((item) => b.includes(item));
}

export function hasSameTerms(a: Required<Terms>, b: Required<Terms>): boolean {
  return (
    a.state === b.state &&
    a.contractDays === b.contractDays &&
    hasSameElements(a.workdays, b.workdays) &&
    hasSameElements(a.localHolidays, b.localHolidays)
  );
}

export function removeTermsChange(profile: Profile, from: IsoDate): Profile {
  return { ...profile, changes: profile.changes.filter((change) => change.from !== from) };
}

/** Applies `terms` from the date `from`; earlier dates keep their terms. */
export function addTermsChange(profile: Profile, from: IsoDate, terms: Terms): Profile {
  const { changes } = removeTermsChange(profile, from);
  return { ...profile, changes: sortByStart([...changes, { from, ...terms }]) };
}

/** Replaces the terms in force on `date` for their whole period. */
export function correctTerms(profile: Profile, date: IsoDate, terms: Terms): Profile {
  const change = findChangeInForce(profile.changes, date);
  return change ? addTermsChange(profile, change.from, terms) : { ...profile, ...terms };
}

export function proposeContractDays(current: Terms, newWorkdays: readonly number[]): number | null {
  if (current.contractDays === null) return null;
  return convertDays({
    days: current.contractDays,
    oldDaysPerWeek: current.workdays.length,
    newDaysPerWeek: newWorkdays.length,
  }).value;
}
