import type { CalendarEvent } from './calendarFile';
import { FINAL_WARNING_DAYS, FIRST_WARNING_DAYS, type Expiry } from '../account/expiry';
import type { LeaveEntry } from '../account/leaveEntry';
import { addDays } from '../calendar/dates';
import type { Holiday } from '../calendar/holidays';
import type { Locale } from '../i18n/i18n';

export function createLeaveEvent({ t }: Locale, entry: LeaveEntry): CalendarEvent {
  const { id, from, to, note, halfFirst, halfLast } = entry;
  const label = t(
    from === to && (halfFirst || halfLast) ? 'export.halfLeaveEvent' : 'export.leaveEvent',
  );
  return { id: `leave-${id}`, from, to, title: note ? `${label}: ${note}` : label };
}

export function createHolidayEvent({ t }: Locale, { date, name }: Holiday): CalendarEvent {
  return { id: `holiday-${date}-${name}`, from: date, to: date, title: t(`occasions.${name}`) };
}

/** An event with an alarm on each warning day that has not passed, and on the deadline itself. */
export function createReminderEvents(
  { t }: Locale,
  { deadline, daysUntilDeadline }: Expiry,
): CalendarEvent[] {
  return [FIRST_WARNING_DAYS, FINAL_WARNING_DAYS, 0]
    .filter((count) => count <= daysUntilDeadline)
    .map((count) => {
      const date = addDays(deadline, -count);
      const title =
        count === 0
          ? t('export.deadlineEvent')
          : t('export.reminderEvent', { dayCount: count, deadline });
      return { id: `reminder-${deadline}-${count}`, from: date, to: date, title, hasAlarm: true };
    });
}
