import { createExpiry } from '@/lib/account/expiry';
import { createLeaveEvent, createReminderEvents } from '@/lib/exchange/calendarEvents';
import { createCalendarFile } from '@/lib/exchange/calendarFile';
import { getLocale } from '@/lib/i18n/i18n';
import { buildEntry, CREATED_AT } from '@/test/support/builders';

const locale = getLocale('en');
const listLines = (events) => createCalendarFile(events, CREATED_AT).split('\r\n');
const listEntryLines = (fields) =>
  listLines([createLeaveEvent(locale, buildEntry({ from: '2027-08-02', ...fields }))]);

test('leave is an all-day event with a stable id and an exclusive end', () => {
  expect(listEntryLines({ id: 'abc', to: '2027-08-06' }).slice(3, -2)).toEqual([
    'BEGIN:VEVENT',
    'UID:leave-abc@langfrei',
    'DTSTAMP:20270108T100000Z',
    'DTSTART;VALUE=DATE:20270802',
    'DTEND;VALUE=DATE:20270807',
    'SUMMARY:Leave',
    'END:VEVENT',
  ]);
});

test('31 December alone ends on 1 January', () => {
  expect(listEntryLines({ from: '2027-12-31' })).toContain('DTEND;VALUE=DATE:20280101');
});

test('a note stays text', () => {
  expect(listEntryLines({ note: 'Tölz; Oma, \\\r\nEND:VEVENT' })).toContain(
    'SUMMARY:Leave: Tölz\\; Oma\\, \\\\\\nEND:VEVENT',
  );
});

test.each(['x', 'ü', '🌞'])('lines of %s are folded at 75 octets', (character) => {
  const byteCounts = listEntryLines({ note: character.repeat(160) }).map((line) =>
    Buffer.byteLength(line),
  );
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(75);
});

test('reminders fall 30 and 7 days before the deadline and on it', () => {
  const events = createReminderEvents(locale, createExpiry(3, '2027-03-31', '2027-01-08'));
  expect(events.map(({ from }) => from)).toEqual(['2027-03-01', '2027-03-24', '2027-03-31']);
});

test('each reminder that has not passed has an alarm', () => {
  const lines = listLines(
    createReminderEvents(locale, createExpiry(3, '2027-03-31', '2027-03-10')),
  );
  expect(lines.filter((line) => line === 'TRIGGER:PT9H')).toHaveLength(2);
});
