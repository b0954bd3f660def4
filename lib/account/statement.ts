import { listLapses } from './expiry';
import type { LeaveEntry, LeaveStatus } from './leaveEntry';
import type { LedgerYear } from './ledgerYear';
import type { DateRange } from '../calendar/dateRange';
import { compareDates, type IsoDate } from '../calendar/dates';
import { roundToHundredths } from '../law/rounding';

interface Posting {
  kind: 'entitlement' | 'carriedOver' | 'adjustment' | 'usedBefore' | 'lapsed' | LeaveStatus;
  /** Signed: negative values reduce the balance. */
  days: number;
  range?: DateRange;
  /** For carried days: a date or `NO_DEADLINE`. */
  deadline?: IsoDate;
  note?: string;
  isTyped?: boolean;
  entry?: LeaveEntry;
}

export interface StatementLine extends Posting {
  balance: number;
}

function listOpeningPostings({ entitlement, carried, adjustment, typed }: LedgerYear): Posting[] {
  const isCarryTyped = typed.carriedOver !== null || typed.carryExpiry !== null;
  const optionalPostings: Posting[] = [
    ...carried.map(({ days, deadline }): Posting => ({
      kind: 'carriedOver',
      days,
      deadline,
      isTyped: isCarryTyped,
    })),
    { kind: 'adjustment', days: adjustment, note: typed.adjustmentNote, isTyped: true },
    { kind: 'usedBefore', days: -roundToHundredths(typed.usedBefore), isTyped: true },
  ];
  return [
    { kind: 'entitlement', days: entitlement, isTyped: typed.entitlement !== null },
    ...optionalPostings.filter((posting) => posting.days !== 0),
  ];
}

function listDatedPostings(ledgerYear: LedgerYear): Posting[] {
  const leave = ledgerYear.charges.map(({ entry, from, to, days }) => ({
    kind: entry.status,
    days: roundToHundredths(-days),
    range: { from, to },
    note: entry.note,
    entry,
  }));
  const lapses = listLapses(ledgerYear).map(({ deadline, days }) => ({
    kind: 'lapsed' as const,
    days: -days,
    range: { from: deadline, to: deadline },
  }));
  return [...leave, ...lapses].sort((a, b) => compareDates(a.range.from, b.range.from));
}

/** The year's postings with a running balance, which ends at `ledgerYear.remaining`. */
export function buildStatement(ledgerYear: LedgerYear): StatementLine[] {
  let balance = 0;
  return [...listOpeningPostings(ledgerYear), ...listDatedPostings(ledgerYear)].map((posting) => {
    balance = roundToHundredths(balance + posting.days);
    return { ...posting, balance };
  });
}
