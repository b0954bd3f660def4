import { addDays, buildDate, getWeekday, type IsoDate } from './dates';
import { STATE_CODES, type StateCode } from './states';

export const LOCAL_HOLIDAY_NAMES = ['assumption', 'augsburgPeace', 'corpusChristi'] as const;
export type LocalHolidayName = (typeof LOCAL_HOLIDAY_NAMES)[number];

type DateRule = (year: number, easterSunday: IsoDate) => IsoDate;

export interface HolidayRule<Name extends string = HolidayName> {
  name: Name;
  getDate: DateRule;
  states: readonly StateCode[];
  /** Set for a holiday that occurs in one year only. */
  onlyYear?: number;
}

function createFixedDate(month: number, day: number): DateRule {
  return (year) => buildDate(year, month, day);
}

function createEasterOffset(dayCount: number): DateRule {
  return (_year, easterSunday) => addDays(easterSunday, dayCount);
}

/** The last Wednesday before 23 November. */
export function getRepentanceDay(year: number): IsoDate {
  const daysSinceWednesday = (getWeekday(buildDate(year, 11, 22)) + 4) % 7;
  return buildDate(year, 11, 22 - daysSinceWednesday);
}

function defineRule<Name extends string>(
  name: Name,
  getDate: DateRule,
  states: readonly StateCode[] = STATE_CODES,
  onlyYear?: number,
): HolidayRule<Name> {
  return { name, getDate, states, onlyYear };
}

// prettier-ignore
export const STATE_HOLIDAY_RULES = [
  defineRule('newYear', createFixedDate(1, 1)),
  defineRule('epiphany', createFixedDate(1, 6), ['DE-BW', 'DE-BY', 'DE-ST']),
  defineRule('womensDay', createFixedDate(3, 8), ['DE-BE', 'DE-MV']),
  defineRule('goodFriday', createEasterOffset(-2)),
  defineRule('easterSunday', createEasterOffset(0), ['DE-BB']),
  defineRule('easterMonday', createEasterOffset(1)),
  defineRule('labourDay', createFixedDate(5, 1)),
  defineRule('ascension', createEasterOffset(39)),
  defineRule('whitSunday', createEasterOffset(49), ['DE-BB']),
  defineRule('whitMonday', createEasterOffset(50)),
  defineRule('corpusChristi', createEasterOffset(60), ['DE-BW', 'DE-BY', 'DE-HE', 'DE-NW', 'DE-RP', 'DE-SL']),
  defineRule('uprisingAnniversary', createFixedDate(6, 17), ['DE-BE'], 2028),
  defineRule('assumption', createFixedDate(8, 15), ['DE-SL']),
  defineRule('childrensDay', createFixedDate(9, 20), ['DE-TH']),
  defineRule('germanUnity', createFixedDate(10, 3)),
  defineRule('reformation', createFixedDate(10, 31), ['DE-BB', 'DE-HB', 'DE-HH', 'DE-MV', 'DE-NI', 'DE-SH', 'DE-SN', 'DE-ST', 'DE-TH']),
  defineRule('allSaints', createFixedDate(11, 1), ['DE-BW', 'DE-BY', 'DE-NW', 'DE-RP', 'DE-SL']),
  defineRule('repentance', getRepentanceDay, ['DE-SN']),
  defineRule('christmasDay', createFixedDate(12, 25)),
  defineRule('secondChristmasDay', createFixedDate(12, 26)),
];

/** Holidays that apply in only some municipalities of the listed states. */
export const LOCAL_HOLIDAY_RULES: HolidayRule<LocalHolidayName>[] = [
  defineRule('assumption', createFixedDate(8, 15), ['DE-BY']),
  defineRule('augsburgPeace', createFixedDate(8, 8), ['DE-BY']),
  defineRule('corpusChristi', createEasterOffset(60), ['DE-SN', 'DE-TH']),
];

export type HolidayName = (typeof STATE_HOLIDAY_RULES)[number]['name'] | LocalHolidayName;
