import { calculateLedger, getLedgerYear } from '@/lib/account/ledger';
import { buildStatement } from '@/lib/account/statement';
import { createStatementCsv } from '@/lib/exchange/statementCsv';
import { getLocale } from '@/lib/i18n/i18n';
import { buildAccount } from '@/test/support/builders';

function createCsv(language, note) {
  const account = buildAccount({ entries: [{ from: '2027-05-07', halfFirst: true, note }] });
  return createStatementCsv(
    getLocale(language),
    buildStatement(getLedgerYear(calculateLedger(account, '2027-01-08'), 2027)),
  );
}

test('German uses a byte-order mark, semicolons and decimal commas', () => {
  expect(createCsv('de', 'Tölz; Oma').split('\r\n')).toEqual([
    '\uFEFFPosten;Von;Bis;Tage;Stand;Notiz',
    'Anspruch;;;30;30;',
    'Geplant;07.05.2027;07.05.2027;-0,5;29,5;"Tölz; Oma"',
    '',
  ]);
});

test('English uses commas, decimal points and ISO dates', () => {
  expect(createCsv('en', 'Rome, "again"').split('\r\n')[2]).toBe(
    'Planned,2027-05-07,2027-05-07,-0.5,29.5,"Rome, ""again"""',
  );
});

test.each(['=1+1', '+49 89', '-x', '@home', ' =A1', '007', '1. Mai'])(
  'the note %j is marked as text',
  (note) => {
    expect(createCsv('de', note)).toContain(`;'${note}\r\n`);
  },
);
