import { compareDates, type IsoDate } from './dates';
import { getEasterSunday } from './easter';
import {
  LOCAL_HOLIDAY_RULES,
  STATE_HOLIDAY_RULES,
  type HolidayName,
  type HolidayRule,
  type LocalHolidayName,
} from './holidayRules';
import type { StateCode } from './states';

export interface Holiday {
  date: IsoDate;
  /** Translation key of the display name. */
  name: HolidayName;
  states: readonly StateCode[];
  isLocal: boolean;
}

/** The state-wide holidays plus those of `localNames` that exist in `state`, sorted by date. */
export function getHolidays(
  state: StateCode,
  year: number,
  localNames: readonly LocalHolidayName[] = [],
): Holiday[] {
  const easterSunday = getEasterSunday(year);
  const resolveRules = (rules: readonly HolidayRule[], isLocal: boolean): Holiday[] =>
    rules
      .filter(({ states, onlyYear = year }) => onlyYear === year && states.includes(state))
      .map(({ name, states, getDate }) => ({
        date: getDate(year, easterSunday),
        name,
        states,
        isLocal,
      }));

  const localRules = LOCAL_HOLIDAY_RULES.filter((rule) => localNames.includes(rule.name));
  return [...resolveRules(STATE_HOLIDAY_RULES, false), ...resolveRules(localRules, true)].sort(
    (a, b) => compareDates(a.date, b.date),
  );
}

export function listLocalHolidayNames(state: StateCode): LocalHolidayName[] {
  return LOCAL_HOLIDAY_RULES.filter((rule) => rule.states.includes(state)).map((rule) => rule.name);
}

// Stable alias for external callers; see docs/architecture.md.
export { getHolidays as holidaysIn };
