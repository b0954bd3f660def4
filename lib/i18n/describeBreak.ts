import type { Locale } from './i18n';
import type { Break, Occasion } from '../planner/breaks';

type Season = 'easter' | 'whitsun' | 'christmas' | 'turnOfYear';

const SEASONS: Partial<Record<Occasion['name'], Season>> = {
  goodFriday: 'easter',
  easterSunday: 'easter',
  easterMonday: 'easter',
  whitSunday: 'whitsun',
  whitMonday: 'whitsun',
  christmasEve: 'christmas',
  christmasDay: 'christmas',
  secondChristmasDay: 'christmas',
  newYearsEve: 'turnOfYear',
  newYear: 'turnOfYear',
};

/** "Easter", "Ascension Day + Whitsun"; empty for a break without an occasion. */
export function describeOccasions({ t }: Locale, { occasions }: Break): string {
  const names = occasions.map(({ name }) => t(`occasions.${SEASONS[name] ?? name}`));
  return [...new Set(names)].join(' + ');
}

/** "Easter: 16 days in a row" */
export function describeBreak(locale: Locale, item: Break): string {
  const length = locale.t('calendar.daysInARow', { count: item.daysOff });
  return [describeOccasions(locale, item), length].filter(Boolean).join(': ');
}
