import type { Locale } from './i18n';
import type { YearCost } from '../account/entryCost';

/** "2026 pays 5 days. 2027 pays 2 days." */
export function describeYearCosts({ t }: Locale, costs: readonly YearCost[]): string {
  return costs.map(({ year, days }) => t('account.yearCost', { year, days })).join(' ');
}
