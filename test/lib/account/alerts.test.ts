import { listAccountAlerts } from '@/lib/account/alerts';
import { calculateLedger } from '@/lib/account/ledger';
import { buildAccount } from '@/test/support/builders';

const CARRIED = { years: [{ year: 2027, carriedOver: 3 }] };

function listAlerts(today, records = {}, year = 2027) {
  const account = buildAccount(records);
  return listAccountAlerts(year, { account, ledger: calculateLedger(account, today), today });
}

test.each([
  ['2027-01-01', 'early'],
  ['2027-02-28', 'early'],
  ['2027-03-01', 'soon'],
  ['2027-03-23', 'soon'],
  ['2027-03-24', 'urgent'],
  ['2027-03-31', 'urgent'],
])('on %s the expiry stage is %s', (today, stage) => {
  expect(listAlerts(today, CARRIED)).toMatchObject([
    { kind: 'carryExpiry', days: 3, deadline: '2027-03-31', stage },
  ]);
});

test('the expiry alert stays when all carried days are covered', () => {
  const entries = [{ from: '2027-03-30', to: '2027-03-31' }, { from: '2027-03-25' }];
  expect(listAlerts('2027-03-24', { ...CARRIED, entries })).toMatchObject([
    { stage: 'covered', deadline: '2027-03-31' },
  ]);
});

test('lapsed days are reported from 1 April', () => {
  expect(listAlerts('2027-04-01', CARRIED)).toEqual([
    { kind: 'lapsed', days: 3, deadline: '2027-03-31' },
  ]);
});

test('an ordinary account has no alert before October', () => {
  expect(listAlerts('2027-09-30')).toEqual([]);
});

test('unplanned days are reported from 1 October', () => {
  expect(listAlerts('2027-10-01')).toMatchObject([
    { kind: 'yearEnd', days: 30, deadline: '2027-12-31', isJoiner: false },
  ]);
});

test('the year-end alert identifies a late joiner', () => {
  expect(listAlerts('2027-10-04', { profile: { startDate: '2027-10-01' } })[0]).toMatchObject({
    kind: 'yearEnd',
    days: 8,
    isJoiner: true,
  });
});

test('the waiting period is reported while it runs', () => {
  expect(listAlerts('2027-08-31', { profile: { startDate: '2027-03-01' } })).toEqual([
    { kind: 'waitingPeriod', lastDate: '2027-08-31' },
  ]);
});

test('an ended employment is reported in later years', () => {
  expect(listAlerts('2028-01-10', { profile: { endDate: '2027-09-30' } }, 2028)).toEqual([
    { kind: 'employmentEnded', endDate: '2027-09-30' },
  ]);
});

test('planned leave from December needs confirmation in January', () => {
  expect(listAlerts('2027-01-11', { entries: [{ from: '2026-12-28' }] })).toMatchObject([
    { kind: 'unconfirmed' },
  ]);
});

test('a leaver is told about the payout instead of the year end', () => {
  expect(listAlerts('2027-10-04', { profile: { endDate: '2027-12-31' } })).toEqual([
    { kind: 'payout', days: 30, endDate: '2027-12-31' },
  ]);
});

test('the next year mentions the current rest', () => {
  expect(listAlerts('2027-06-01', { years: [{ year: 2027, usedBefore: 26 }] }, 2028)).toEqual([
    { kind: 'pendingCarry', days: 4 },
  ]);
});

test('only planned leave that has ended needs confirmation', () => {
  const entries = [
    { from: '2027-05-03', status: 'taken' },
    { from: '2027-05-04' },
    { from: '2027-05-05' },
  ];
  expect(listAlerts('2027-05-05', { entries })).toMatchObject([
    { kind: 'unconfirmed', entries: [{ from: '2027-05-04' }] },
  ]);
});
