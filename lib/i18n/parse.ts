import { DATE_NAMES } from './dateNames';
import { addMonths, buildDate, getYear, isValidDate, type IsoDate } from '../calendar/dates';

export type ParseProblem =
  | 'notANumber'
  | 'negative'
  | 'tooManyDecimals'
  | 'notADate'
  | 'missingYear'
  | 'noSuchDate'
  | 'ambiguousDate';

/** A null value means that the text is empty. */
export type Parsed<Value> = { value: Value | null } | { problem: ParseProblem };

const MINUS_SIGN = /^[-−–]/;
const LEADING_WEEKDAY = /^(mo|di|mi|do|fr|sa|so|tu|we|th|su)[a-z]*[., ]+(?=\w)/;
const LAST_TWO_DIGIT_YEAR_IN_2000S = 30;
const YEAR_LOOKAHEAD_MONTHS = 6;

// The whole euros are ungrouped, or grouped by a separator that differs from the decimal one.
const MONEY_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
];

/** The amount in cents. A separator before exactly three digits groups thousands. */
export function parseMoney(text: string): Parsed<number> {
  if (text.trim() === '') return { value: null };
  const amount = text.replace(/\s|['’]|€|euro?/gi, '').replace(/[.,][-–—]+$/, '');
  if (!/\d/.test(amount)) return { problem: 'notANumber' };
  if (MINUS_SIGN.test(amount)) return { problem: 'negative' };

  const match = MONEY_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match) return { problem: /^\d*[.,]\d{3,}$/.test(amount) ? 'tooManyDecimals' : 'notANumber' };
  const [, euros, cents = ''] = match;
  return { value: Number(euros.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0')) };
}

/** A non-negative day count. Comma and point are both decimal separators. */
export function parseDays(text: string): Parsed<number> {
  if (text.trim() === '') return { value: null };
  const number = text
    .replace(/\s/g, '')
    .replace(/(tage?|days?)$/i, '')
    .replace(/½$/, '.5');
  if (MINUS_SIGN.test(number)) return { problem: 'negative' };
  if (!/^(\d+([.,]\d*)?|[.,]\d+)$/.test(number)) return { problem: 'notANumber' };
  return { value: Number(number.replace(',', '.')) };
}

/** The 1-based month that `name` abbreviates in German or English, or 0. */
function findMonth(name: string): number {
  const prefix = name.replace(/^(maerz|marz|mrz)$/, 'märz');
  const months = [...DATE_NAMES.de.months, ...DATE_NAMES.en.months];
  const index = months.findIndex((month) => month.toLowerCase().startsWith(prefix));
  return index === -1 ? 0 : (index % 12) + 1;
}

/** The year of `today`, or the next one if the date is then near: "5.1." typed in November. */
function inferYear(month: number, day: number, today: IsoDate): number {
  const nextYear = getYear(today) + 1;
  return buildDate(nextYear, month, day) <= addMonths(today, YEAR_LOOKAHEAD_MONTHS)
    ? nextYear
    : getYear(today);
}

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 4) return year;
  return year + (year <= LAST_TWO_DIGIT_YEAR_IN_2000S ? 2000 : 1900);
}

/** Returns [day, month, year]; the month is digits or a name, and the year may be missing. */
function splitDate(text: string): (string | undefined)[] | undefined {
  const yearFirst = /^(\d{4})[-./](\d{1,2})[-./](\d{1,2})$/.exec(text);
  if (yearFirst) return yearFirst.slice(1).reverse();

  const monthNameFirst = /^([a-zä]{3,})[. ]?(\d{1,2})(?:[, ](\d{4}))?$/.exec(text);
  if (monthNameFirst) return [monthNameFirst[2], monthNameFirst[1], monthNameFirst[3]];

  const dayFirst =
    /^(\d{1,2})[-.,/ ](\d{1,2})(?:[-.,/ ](\d{2}|\d{4})?)?$/.exec(text) ??
    /^(\d{1,2})[-. ]?([a-zä]{3,})[-., ]?(\d{2}|\d{4})?$/.exec(text) ??
    /^(\d{2})(\d{2})(\d{2}|\d{4})$/.exec(text);
  return dayFirst?.slice(1);
}

/** A day-first date. A missing year is inferred from `today`, or is a problem if that is null. */
export function parseDate(text: string, today: IsoDate | null): Parsed<IsoDate> {
  const normalized = text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?([-.,/]) ?/g, '$1')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(LEADING_WEEKDAY, '');
  if (normalized === '') return { value: null };

  const [dayText, monthText, yearText] = splitDate(normalized) ?? [];
  if (!dayText || !monthText) return { problem: 'notADate' };
  const day = Number(dayText);
  const month = /\d/.test(monthText) ? Number(monthText) : findMonth(monthText);
  const inferredYear = today ? inferYear(month, day, today) : null;
  const year = yearText ? expandYear(yearText) : inferredYear;
  if (year === null) return { problem: 'missingYear' };

  const date = buildDate(year, month, day);
  if (!isValidDate(date)) return { problem: 'noSuchDate' };
  if (normalized.startsWith(`${dayText}/`) && day <= 12 && day !== month)
    return { problem: 'ambiguousDate' };
  return { value: date };
}
