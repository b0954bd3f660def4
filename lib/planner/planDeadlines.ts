import type { Break } from './breaks';
import type { LeaveCredit } from '../account/allocation';
import { getLedgerYear, type Ledger } from '../account/ledger';
import { containsDate, getYearRange, type DateRange } from '../calendar/dateRange';
import { getYear, type IsoDate } from '../calendar/dates';
import type { WorkCalendar } from '../calendar/workCalendar';
import { sumDays } from '../law/rounding';

/**
 * A range that crosses New Year must use the first year's own days first, unless carrying is
 * agreed.
 */
function listYearEndDeadlines(ledger: Ledger, range: DateRange): LeaveCredit[] {
  const year = getYear(range.from);
  if (year === getYear(range.to) || getLedgerYear(ledger, year + 1).typed.carryExpiry) return [];
  return [
    { days: Math.floor(getLedgerYear(ledger, year).ownBalance), deadline: getYearRange(year).to },
  ];
}

/** The unplanned days that lapse within `range`. */
export function listPlanDeadlines(ledger: Ledger, range: DateRange): LeaveCredit[] {
  const carried = ledger
    .flatMap((ledgerYear) => ledgerYear.carried)
    .filter(({ status, deadline }) => status === 'expiring' && containsDate(range, deadline))
    .map(({ unused, deadline }) => ({ days: unused, deadline }));
  return [...carried, ...listYearEndDeadlines(ledger, range)].filter(({ days }) => days > 0);
}

export function sumDaysDueBy(credits: readonly LeaveCredit[], date: IsoDate): number {
  return sumDays(credits.filter(({ deadline }) => deadline <= date).map(({ days }) => days));
}

/** The days of `deadlines` that `breaks` do not use in time. */
export function listMissedDeadlines(
  calendar: WorkCalendar,
  breaks: readonly Break[],
  deadlines: readonly LeaveCredit[],
): LeaveCredit[] {
  const leaveDates = breaks.flatMap((item) => item.leaveDates);
  const missed: LeaveCredit[] = [];
  for (const deadline of [...new Set(deadlines.map((credit) => credit.deadline))].sort()) {
    const due = sumDaysDueBy(deadlines, deadline);
    const placed = sumDays(
      leaveDates.filter((date) => date <= deadline).map((date) => calendar.getDay(date).cost),
    );
    const days = sumDays([due, -placed, ...missed.map((credit) => -credit.days)]);
    if (days > 0) missed.push({ days, deadline });
  }
  return missed;
}
