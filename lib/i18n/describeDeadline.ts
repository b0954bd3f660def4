import type { Locale } from './i18n';
import { NO_DEADLINE } from '../account/leaveYear';
import type { IsoDate } from '../calendar/dates';

/** "valid until 31 March 2027" or "valid without a deadline" */
export function describeDeadline({ t }: Locale, deadline: IsoDate): string {
  return deadline === NO_DEADLINE ? t('account.noDeadline') : t('account.validUntil', { deadline });
}
