import { buildDate, type IsoDate } from './dates';

/** Gauss's Easter algorithm in Lichtenberg's form, which includes the two exception rules. */
export function getEasterSunday(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const leapCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + leapCorrection - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const moonOffset = (19 * metonicYear + lunarShift) % 30;
  const moonCorrection = Math.floor((moonOffset + Math.floor(metonicYear / 11)) / 29);

  // The following values are days of March; 32 is 1 April.
  const fullMoon = 21 + moonOffset - moonCorrection;
  const firstSunday = 7 - ((year + Math.floor(year / 4) + 2 - leapCorrection) % 7);
  const easter = fullMoon + 7 - ((fullMoon - firstSunday) % 7);
  return easter > 31 ? buildDate(year, 4, easter - 31) : buildDate(year, 3, easter);
}
