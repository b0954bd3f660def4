import type { ReactNode } from 'react';

import { Hero } from '@/components/ui/Hero';
import { getProfileHolidays } from '@/lib/account/profileHolidays';
import { countDaysBetween, getYear } from '@/lib/calendar/dates';
import type { StateCode } from '@/lib/calendar/states';
import { isSupportedYear } from '@/lib/calendar/supportedYears';
import { getHolidayName } from '@/lib/i18n/describeDay';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function NextHolidayHero({ state }: { state: StateCode }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { calendar, profile, today } = useAccount();
  const holiday = [getYear(today), getYear(today) + 1]
    .filter(isSupportedYear)
    .flatMap((year) => getProfileHolidays(profile, state, year))
    .find(({ date }) => date >= today);
  if (!holiday) return null;

  const count = countDaysBetween(today, holiday.date);
  const countdown = count === 0 ? t('holidays.today') : t('holidays.countdown', { count });
  const { isScheduled } = calendar.getDay(holiday.date);
  return (
    <Hero
      label={t('holidays.next', { state: t(`states.${state}`) })}
      figure={locale.formatDayMonth(holiday.date)}
      headline={getHolidayName(locale, holiday)}
      detail={t(isScheduled ? 'holidays.onWorkday' : 'holidays.onDayOff', { countdown })}
    />
  );
}
