import type { Profile } from './profile';
import { getTermsOn } from './terms';
import { LOCAL_HOLIDAY_NAMES } from '../calendar/holidayRules';
import { getHolidays, type Holiday } from '../calendar/holidays';
import type { StateCode } from '../calendar/states';

/**
 * The holidays of `state`, with the local ones that apply at the user's workplace on their date.
 */
export function getProfileHolidays(profile: Profile, state: StateCode, year: number): Holiday[] {
  return getHolidays(state, year, LOCAL_HOLIDAY_NAMES).filter((holiday) => {
    const terms = getTermsOn(profile, holiday.date);
    return (
      !holiday.isLocal ||
      (terms.state === state && terms.localHolidays.some((name) => name === holiday.name))
    );
  });
}
