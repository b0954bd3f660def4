import type { Account } from './account';
import { createExpiry, listCarryExpiries, listLapses, type Expiry } from './expiry';
import type { LeaveEntry } from './leaveEntry';
import { getLeaveYear } from './leaveYear';
import { canCarryOver, getLedgerYear, type Ledger } from './ledger';
import type { LedgerYear } from './ledgerYear';
import { getPayoutDays } from './payoutDays';
import { containsDate, getYearRange, hasOverlap } from '../calendar/dateRange';
import { buildDate, getYear, type IsoDate } from '../calendar/dates';
import { isSupportedYear } from '../calendar/supportedYears';
import { sumDays } from '../law/rounding';
import { getWaitingPeriodEnd } from '../law/waitingPeriod';

export interface YearEndAlert extends Expiry {
  kind: 'yearEnd';
  /** § 7(3) sentence 4 BUrlG: a joiner's part leave lasts the whole next year on request. */
  isJoiner: boolean;
  /** The deadline that the user has recorded for these days in the next year. */
  agreedDeadline: IsoDate | null;
}

export type AccountAlert =
  | ({ kind: 'carryExpiry' } & Expiry)
  | YearEndAlert
  | { kind: 'lapsed'; days: number; deadline: IsoDate }
  | { kind: 'overdraft'; days: number }
  | { kind: 'payout'; days: number; endDate: IsoDate }
  | { kind: 'employmentEnded'; endDate: IsoDate }
  | { kind: 'waitingPeriod'; lastDate: IsoDate }
  | { kind: 'pendingCarry'; days: number }
  | { kind: 'unconfirmed'; entries: LeaveEntry[] };

interface AlertContext {
  account: Account;
  ledger: Ledger;
  today: IsoDate;
}

type AlertRule = (ledgerYear: LedgerYear, context: AlertContext) => AccountAlert[];

const checkCarryExpiry: AlertRule = (ledgerYear, { today }) =>
  listCarryExpiries(ledgerYear, today).map((expiry) => ({ kind: 'carryExpiry', ...expiry }));

const checkYearEnd: AlertRule = ({ year, ownBalance, derivation }, { account, today }) => {
  const lastQuarter = { from: buildDate(year, 10, 1), to: getYearRange(year).to };
  if (!containsDate(lastQuarter, today) || ownBalance <= 0 || !canCarryOver(account.profile, year))
    return [];
  return [
    {
      kind: 'yearEnd',
      ...createExpiry(ownBalance, lastQuarter.to, today),
      isJoiner: derivation.proRataCase === 'joinedLate',
      agreedDeadline: getLeaveYear(account.years, year + 1).carryExpiry,
    },
  ];
};

const checkLapsed: AlertRule = (ledgerYear) =>
  listLapses(ledgerYear).map((lapse) => ({ kind: 'lapsed', ...lapse }));

const checkOverdraft: AlertRule = ({ ownBalance }) =>
  ownBalance < 0 ? [{ kind: 'overdraft', days: -ownBalance }] : [];

const checkPayout: AlertRule = ({ year }, { account, today }) => {
  const { endDate } = account.profile;
  if (!endDate || getYear(endDate) !== year) return [];
  const days = getPayoutDays(account, today).remainingDays;
  return days > 0 ? [{ kind: 'payout', days, endDate }] : [];
};

const checkEmploymentEnded: AlertRule = ({ year }, { account, today }) => {
  const { endDate } = account.profile;
  return endDate && endDate < today && year >= getYear(endDate)
    ? [{ kind: 'employmentEnded', endDate }]
    : [];
};

const checkWaitingPeriod: AlertRule = ({ year }, { account, today }) => {
  const { startDate, endDate } = account.profile;
  if (!startDate || (endDate && endDate < today)) return [];
  const lastDate = getWaitingPeriodEnd(startDate);
  const isRelevant =
    today <= lastDate && hasOverlap({ from: startDate, to: lastDate }, getYearRange(year));
  return isRelevant ? [{ kind: 'waitingPeriod', lastDate }] : [];
};

const checkPendingCarry: AlertRule = ({ year }, { account, ledger, today }) => {
  const currentYear = getYear(today);
  if (
    year !== currentYear + 1 ||
    !isSupportedYear(currentYear) ||
    !canCarryOver(account.profile, currentYear)
  )
    return [];
  const { remaining, atRisk } = getLedgerYear(ledger, currentYear);
  const days = sumDays([remaining, -atRisk]);
  return days > 0 ? [{ kind: 'pendingCarry', days }] : [];
};

const checkUnconfirmed: AlertRule = ({ year }, { account, today }) => {
  const entries = account.entries.filter(
    ({ status, from, to, days }) =>
      status === 'planned' && to < today && getYear(from) <= year && days > 0,
  );
  return entries.length > 0 ? [{ kind: 'unconfirmed', entries }] : [];
};

// In display order.
const ALERT_RULES = [
  checkCarryExpiry,
  checkYearEnd,
  checkOverdraft,
  checkEmploymentEnded,
  checkPayout,
  checkUnconfirmed,
  checkLapsed,
  checkWaitingPeriod,
  checkPendingCarry,
];

export function listAccountAlerts(year: number, context: AlertContext): AccountAlert[] {
  const ledgerYear = getLedgerYear(context.ledger, year);
  return ALERT_RULES.flatMap((checkRule) => checkRule(ledgerYear, context));
}
