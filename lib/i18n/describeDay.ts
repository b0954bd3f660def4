import type { Locale } from './i18n';
import type { DayMark } from '../account/dayMarks';
import type { Holiday } from '../calendar/holidays';
import type { CalendarDay } from '../calendar/workCalendar';

export function getHolidayName({ t }: Locale, holiday: Holiday): string {
  const name = t(`occasions.${holiday.name}`);
  return holiday.isLocal ? t('calendar.localHoliday', { name }) : name;
}

/** The name of the holiday, own day off or eve on `day`. */
export function getDayName(
  locale: Locale,
  { holiday, ownDayOffName, eve }: CalendarDay,
): string | undefined {
  const { t } = locale;
  if (holiday) return getHolidayName(locale, holiday);
  if (ownDayOffName !== undefined) return ownDayOffName || t('calendar.ownDayOff');
  return eve && t(`occasions.${eve}`);
}

/** The spoken label of a day cell: "Friday 7 May, planned leave". */
export function describeDay(locale: Locale, mark: DayMark): string {
  const { t } = locale;
  const parts = [
    locale.formatWeekdayDayMonth(mark.day.date),
    getDayName(locale, mark.day),
    t(`calendar.spoken.${mark.kind}`),
    mark.isHalf && t('calendar.spoken.half'),
    mark.isSchoolHoliday && t('calendar.spoken.school'),
    mark.isToday && t('calendar.spoken.today'),
  ];
  return parts.filter(Boolean).join(', ');
}
