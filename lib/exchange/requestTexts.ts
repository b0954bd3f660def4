import type { YearEndAlert } from '../account/alerts';
import { countChargedDays, type LeaveSpan } from '../account/entryCost';
import { getStatutoryDeadline } from '../account/leaveYear';
import { getYear } from '../calendar/dates';
import type { WorkCalendar } from '../calendar/workCalendar';
import type { Locale } from '../i18n/i18n';
import { sumDays } from '../law/rounding';

export type CarryRequest = Pick<YearEndAlert, 'days' | 'deadline' | 'isJoiner'>;

function composeLetter({ t }: Locale, paragraphs: readonly string[]): string {
  return [
    t('letters.greeting'),
    ...paragraphs,
    t('letters.confirmation'),
    t('letters.closing'),
  ].join('\n\n');
}

function describeSpan({ t, formatRange }: Locale, span: LeaveSpan & { days: number }): string {
  const halfDates = new Set(
    [span.halfFirst && span.from, span.halfLast && span.to].filter(Boolean),
  );
  const details = [
    t('common.leaveDays', { count: span.days }),
    ...[...halfDates].map((date) => t('letters.halfDay', { date })),
  ];
  return `• ${formatRange(span)} (${details.join(', ')})`;
}

export function createLeaveRequest(
  locale: Locale,
  calendar: WorkCalendar,
  entries: readonly LeaveSpan[],
): string {
  // Only the dates are copied: neither the note nor a count reduced by illness may be disclosed.
  const spans = entries
    .map(({ from, to, halfFirst, halfLast }) => ({ from, to, halfFirst, halfLast }))
    .map((span) => ({ ...span, days: countChargedDays(calendar, span) }));
  const total = locale.t('letters.total', { days: sumDays(spans.map((span) => span.days)) });
  return composeLetter(locale, [
    locale.t('letters.leaveRequest', { count: spans.length }),
    spans.map((span) => describeSpan(locale, span)).join('\n'),
    ...(spans.length > 1 ? [total] : []),
  ]);
}

export function createCarryRequest(
  locale: Locale,
  { days, deadline, isJoiner }: CarryRequest,
  reason = '',
): string {
  const year = getYear(deadline);
  const values = { days, year, nextYear: year + 1, newDeadline: getStatutoryDeadline(year + 1) };
  return composeLetter(locale, [
    locale.t(isJoiner ? 'letters.joinerCarryRequest' : 'letters.carryRequest', values),
    ...(reason ? [locale.t('letters.reason', { reason })] : []),
  ]);
}
