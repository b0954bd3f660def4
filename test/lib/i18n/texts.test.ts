import * as fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';

import { listDayMarks } from '@/lib/account/dayMarks';
import { calculateLedger } from '@/lib/account/ledger';
import { de } from '@/lib/i18n/de';
import { describeNotice, describeStep } from '@/lib/i18n/describeCalculation';
import { describeDay } from '@/lib/i18n/describeDay';
import { en } from '@/lib/i18n/en';
import { getLocale } from '@/lib/i18n/i18n';
import { accountArbitrary } from '@/test/support/arbitraries';
import { buildCalendar, buildEntry } from '@/test/support/builders';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function readSourceCode() {
  return ['components', 'providers', 'lib']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
    )
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

test('both languages use the same placeholders', () => {
  const mapPlaceholders = (texts) =>
    Object.fromEntries(
      flattenTexts(texts).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
    );
  expect(mapPlaceholders(de)).toEqual(mapPlaceholders(en));
});

test('every text is referenced, by its key or by a key prefix in a template', () => {
  const source = readSourceCode();
  const prefixes = [...source.matchAll(/`([\w.]+\.)\$\{/g)].map(([, prefix]) => prefix);
  const keys = flattenTexts(en).map(([key]) => key.replace(/_(one|other)$/, ''));
  expect(
    keys.filter(
      (key) => !source.includes(`'${key}'`) && !prefixes.some((prefix) => key.startsWith(prefix)),
    ),
  ).toEqual([]);
});

test.each(['de', 'en'])(
  'every step and notice of an account fills its %s placeholders',
  (language) => {
    const locale = getLocale(language);
    fc.assert(
      fc.property(accountArbitrary, (account) => {
        const texts = calculateLedger(account, '2027-01-08').flatMap(({ derivation }) => [
          ...derivation.steps.flatMap((step) => Object.values(describeStep(locale, step))),
          ...derivation.notices.map((notice) => describeNotice(locale, notice)),
        ]);
        expect(texts.join('\n')).not.toMatch(/{{|NaN|undefined|steps\./);
      }),
    );
  },
);

test.each([
  [1, '1 Tag'],
  [0.5, '0,5 Tage'],
  [8.33, '8,33 Tage'],
])('%d days read "%s" in German', (count, expected) => {
  expect(getLocale('de').t('common.days', { count })).toBe(expected);
});

test('a day is spoken with its weekday and its kind', () => {
  const entry = buildEntry({ from: '2027-05-07' });
  const [mark] = listDayMarks(
    { calendar: buildCalendar(), entries: [entry], schoolState: 'DE-BY', today: '2027-01-08' },
    entry,
  );
  expect(describeDay(getLocale('en'), mark)).toBe('Friday 7 May, planned leave');
});
