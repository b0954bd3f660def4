import { DATE_NAMES } from './dateNames';
import type { Language } from './languages';
import type { DateRange } from '../calendar/dateRange';
import { getDayOfMonth, getMonth, getWeekday, getYear, type IsoDate } from '../calendar/dates';
import { roundToHundredths } from '../law/rounding';

export interface Formatter {
  /** 8.33, −2 */
  formatNumber: (value: number) => string;
  /** 8.33, -2: with an ASCII sign, for input fields and spreadsheets. */
  formatPlainNumber: (value: number) => string;
  /** +3, −2 */
  formatSignedNumber: (value: number) => string;
  /** 30 → 24 */
  formatChange: (before: number, after: number) => string;
  /** 4.0, 2.25 */
  formatRatio: (value: number) => string;
  /** €1,500.00 */
  formatMoney: (cents: number) => string;
  /** 7 May */
  formatDayMonth: (date: IsoDate) => string;
  /** 7 May 2027 */
  formatDate: (date: IsoDate) => string;
  /** Friday 7 May */
  formatWeekdayDayMonth: (date: IsoDate) => string;
  /** Friday 7 May 2027 */
  formatFullDate: (date: IsoDate) => string;
  /** Fri 24 Dec 2027 */
  formatShortDate: (date: IsoDate) => string;
  /** May 2027 */
  formatMonthYear: (date: IsoDate) => string;
  /** 6–9 May 2027, 28 Dec 2026 – 5 Jan 2027 */
  formatRange: (range: DateRange) => string;
  /** Sat 13 Feb – Tue 16 Feb 2027 */
  formatWeekdayRange: (range: DateRange) => string;
  names: (typeof DATE_NAMES)[Language];
}

const CONVENTIONS = {
  de: { locale: 'de-DE', decimalSeparator: ',', daySuffix: '.', weekdaySuffix: ',' },
  en: { locale: 'en-GB', decimalSeparator: '.', daySuffix: '', weekdaySuffix: '' },
};

/** 07.05.2027 in both languages. */
export function formatNumericDate(date: IsoDate): string {
  return date.split('-').reverse().join('.');
}

function createFormatter(language: Language): Formatter {
  const { locale, decimalSeparator, daySuffix, weekdaySuffix } = CONVENTIONS[language];
  const names = DATE_NAMES[language];
  // Created on first use: loading locale data would delay the launch.
  let moneyFormat: Intl.NumberFormat | undefined;

  const formatPlainNumber = (value: number): string =>
    String(roundToHundredths(value)).replace('.', decimalSeparator);
  const formatNumber = (value: number): string => formatPlainNumber(value).replace('-', '−');
  const formatDay = (date: IsoDate): string => `${getDayOfMonth(date)}${daySuffix}`;
  const formatDayMonth = (date: IsoDate): string =>
    `${formatDay(date)} ${names.months[getMonth(date) - 1]}`;
  const formatDayShortMonth = (date: IsoDate): string =>
    `${formatDay(date)} ${names.shortMonths[getMonth(date) - 1]}`;
  const formatDate = (date: IsoDate): string => `${formatDayMonth(date)} ${getYear(date)}`;
  const formatWeekdayDayMonth = (date: IsoDate): string =>
    `${names.weekdays[getWeekday(date)]}${weekdaySuffix} ${formatDayMonth(date)}`;

  const formatShortDayMonth = (date: IsoDate): string =>
    `${names.shortWeekdays[getWeekday(date)]}${weekdaySuffix} ${formatDayShortMonth(date)}`;
  const formatShortDate = (date: IsoDate): string =>
    `${formatShortDayMonth(date)} ${getYear(date)}`;

  function formatRange({ from, to }: DateRange): string {
    if (from === to) return formatDate(from);
    const end = `${formatDayShortMonth(to)} ${getYear(to)}`;
    if (getYear(from) !== getYear(to))
      return `${formatDayShortMonth(from)} ${getYear(from)} – ${end}`;
    if (getMonth(from) !== getMonth(to)) return `${formatDayShortMonth(from)} – ${end}`;
    return `${formatDay(from)}–${formatDate(to)}`;
  }

  function formatMoney(cents: number): string {
    moneyFormat ??= new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
    return moneyFormat.format(cents / 100);
  }

  return {
    formatNumber,
    formatPlainNumber,
    formatSignedNumber: (value) => `${value > 0 ? '+' : ''}${formatNumber(value)}`,
    formatChange: (before, after) => `${formatNumber(before)} → ${formatNumber(after)}`,
    formatRatio: (value) => value.toFixed(2).replace(/0$/, '').replace('.', decimalSeparator),
    formatMoney,
    formatDayMonth,
    formatDate,
    formatWeekdayDayMonth,
    formatFullDate: (date) => `${formatWeekdayDayMonth(date)} ${getYear(date)}`,
    formatShortDate,
    formatWeekdayRange: ({ from, to }) =>
      from === to ? formatShortDate(to) : `${formatShortDayMonth(from)} – ${formatShortDate(to)}`,
    formatMonthYear: (date) => `${names.months[getMonth(date) - 1]} ${getYear(date)}`,
    formatRange,
    names,
  };
}

export const FORMATTERS: Record<Language, Formatter> = {
  de: createFormatter('de'),
  en: createFormatter('en'),
};
