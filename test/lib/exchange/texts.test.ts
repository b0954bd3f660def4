import { createCalculationText } from '@/lib/exchange/calculationText';
import { createCarryRequest, createLeaveRequest } from '@/lib/exchange/requestTexts';
import { getLocale } from '@/lib/i18n/i18n';
import { buildCalendar, buildEntry, buildResult } from '@/test/support/builders';

const german = getLocale('de');
const createRequest = (fields) =>
  createLeaveRequest(german, buildCalendar(), [
    buildEntry({ from: '2027-08-02', to: '2027-08-13', ...fields }),
  ]);

test('a leave request lists the dates, the days and half days', () => {
  expect(createRequest({ halfLast: true })).toContain(
    '2.–13. August 2027 (9,5 Urlaubstage, am 13. August ein halber Tag)',
  );
});

test('a note and illness leave no trace in a leave request', () => {
  expect(
    createRequest({ note: 'Interview', sick: [{ from: '2027-08-05', to: '2027-08-09' }] }),
  ).toBe(createRequest());
});

test.each([
  [false, 'bis zum 31. März 2028'],
  [true, '§ 7 Abs. 3 Satz 4 BUrlG'],
])('a carry-over request with isJoiner %s contains "%s"', (isJoiner, expected) => {
  expect(createCarryRequest(german, { days: 8, deadline: '2027-12-31', isJoiner })).toContain(
    expected,
  );
});

test('a calculation text lists each step with its paragraph', () => {
  expect(createCalculationText(german, buildResult())).toContain(
    '• Aus 12,5 wird 13\nAb einem halben Tag wird aufgerundet (§ 5 Abs. 2 BUrlG)',
  );
});
