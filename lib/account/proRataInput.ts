import type { Profile } from './profile';
import { getTermsOn } from './terms';
import { getYearRange } from '../calendar/dateRange';
import { getLaterDate } from '../calendar/dates';
import { SUPPORTED_YEARS } from '../calendar/supportedYears';
import { getAgeOnNewYear } from '../law/minimum';
import { countFullMonths } from '../law/periods';
import type { ProRataInput } from '../law/proRata';
import { getEmployedRange } from '../law/proRataCase';

/** § 208(2) SGB IX counts the months of a part-year status within the employment. */
function countDisabilityMonths(
  { disabledSince, startDate, endDate }: Profile,
  year: number,
): number {
  if (!disabledSince) return 0;
  if (disabledSince <= getYearRange(year).from) return 12;
  const employed = getEmployedRange({ year, startDate, endDate });
  return countFullMonths({ from: getLaterDate(disabledSince, employed.from), to: employed.to });
}

/** Translates the profile into the input of the legal rules for `year`. */
export function getProRataInput(profile: Profile, year: number): ProRataInput {
  const { startDate, endDate, twelfthsClause, birthDate } = profile;
  const terms = getTermsOn(profile, getEmployedRange({ year, startDate, endDate }).from);
  return {
    year,
    startDate,
    endDate,
    twelfthsClause,
    daysPerWeek: terms.workdays.length,
    contractDays: terms.contractDays,
    ageOnNewYear: birthDate ? getAgeOnNewYear(birthDate, year) : null,
    disabilityMonths: countDisabilityMonths(profile, year),
    changes: profile.changes.map(({ from, workdays, contractDays }) => ({
      from,
      daysPerWeek: workdays.length,
      contractDays,
    })),
  };
}

export function listProRataInputs(profile: Profile): ProRataInput[] {
  return SUPPORTED_YEARS.map((year) => getProRataInput(profile, year));
}
