import ICAL from 'ical.js';

import type { DateRange } from '../calendar/dateRange';
import { addDays } from '../calendar/dates';

// RFC 5545 allows 75 octets a line; ical.js does not count the leading space of a folded line.
ICAL.foldLength = 74;

/** An all-day event. Importing the same `id` again updates the event instead of duplicating it. */
export interface CalendarEvent extends DateRange {
  id: string;
  title: string;
  /** Adds an alarm at 09:00 on the first day. */
  hasAlarm?: boolean;
}

function createComponent(
  name: string,
  properties: Record<string, string | object>,
): ICAL.Component {
  const component = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) component.addPropertyWithValue(key, value);
  return component;
}

function createEventComponent(
  { id, from, to, title, hasAlarm }: CalendarEvent,
  now: string,
): ICAL.Component {
  // ical.js escapes line feeds but not carriage returns.
  const normalizeText = (text: string): string => text.replace(/\r\n?/g, '\n');
  const summary = normalizeText(title);
  const event = createComponent('vevent', {
    uid: normalizeText(`${id}@langfrei`),
    dtstamp: ICAL.Time.fromJSDate(new Date(now), true),
    dtstart: ICAL.Time.fromDateString(from),
    // DTEND is exclusive.
    dtend: ICAL.Time.fromDateString(addDays(to, 1)),
    summary,
  });
  if (hasAlarm) {
    const trigger = ICAL.Duration.fromString('PT9H');
    event.addSubcomponent(
      createComponent('valarm', { action: 'DISPLAY', description: summary, trigger }),
    );
  }
  return event;
}

/** iCalendar text. `now` is an ISO date-time. */
export function createCalendarFile(events: readonly CalendarEvent[], now: string): string {
  const calendar = createComponent('vcalendar', {
    version: '2.0',
    prodid: '-//Langfrei//Langfrei//EN',
  });
  for (const event of events) calendar.addSubcomponent(createEventComponent(event, now));
  return `${calendar.toString()}\r\n`;
}

// Stable alias for external callers; see docs/architecture.md.
export { createCalendarFile as calendarFile };
