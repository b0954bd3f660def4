import type { Locale } from './i18n';
import type { Terms } from '../account/profile';
import { WEEKDAYS_FROM_MONDAY } from '../calendar/weekdays';
import { roundToHundredths } from '../law/rounding';

/** Echoes contract days as weeks. */
export function describeContractDays(
  { t }: Locale,
  contractDays: number | null,
  daysPerWeek: number,
): string {
  if (contractDays === null) return t('profile.contractDaysHint');
  return t('profile.contractWeeks', {
    count: roundToHundredths(contractDays / daysPerWeek),
    daysPerWeek,
  });
}

/** "Mon, Tue, Wed" */
export function describeWorkdays({ names }: Locale, workdays: readonly number[]): string {
  return WEEKDAYS_FROM_MONDAY.filter((weekday) => workdays.includes(weekday))
    .map((weekday) => names.shortWeekdays[weekday])
    .join(', ');
}

/** "Bavaria · 30 leave days" */
export function describeStateAndContract({ t }: Locale, { state, contractDays }: Terms): string {
  const contract =
    contractDays === null
      ? t('profile.statutoryMinimum')
      : t('common.leaveDays', { count: contractDays });
  return `${t(`states.${state}`)} · ${contract}`;
}
