import * as fc from 'fast-check';

import {
  createBackupFile,
  getRestoredData,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
  readBackup,
} from '@/lib/exchange/backup';
import { openStore } from '@/lib/storage/store';
import {
  accountArbitrary,
  dateArbitrary,
  entriesArbitrary,
  noteArbitrary,
} from '@/test/support/arbitraries';
import { buildData, buildResult, buildScenario, CREATED_AT } from '@/test/support/builders';
import { createMemoryStorage } from '@/test/support/memoryStorage';

const createText = (data) => createBackupFile(data, new Date(CREATED_AT)).text;
const text = createText(buildData({ entries: [{ from: '2027-05-07' }, { from: '2027-05-10' }] }));

test('generated data survives backup, restore and a restart', async () => {
  await fc.assert(
    fc.asyncProperty(
      accountArbitrary,
      entriesArbitrary,
      noteArbitrary,
      dateArbitrary,
      async (account, entries, name, startDate) => {
        const data = {
          ...buildData(),
          ...account,
          scenarios: [buildScenario({ name: name || 'Plan', entries })],
          results: [buildResult({ startDate })],
        };
        const storage = createMemoryStorage();
        await (
          await openStore(storage)
        ).replaceData(getRestoredData(parseBackup(createText(data)).backup, 'denied'));
        expect((await openStore(storage)).getSnapshot().data).toEqual(data);
      },
    ),
  );
});

test('a backup holds neither the purchase nor the ad consent', () => {
  expect(text).not.toMatch(/premium|purchase|adConsent/);
});

test('a restore ignores an ad consent that was added to the file', () => {
  const { backup } = parseBackup(
    text.replace('"firstYear"', '"adConsent": "granted", "firstYear"'),
  );
  expect(getRestoredData(backup, 'denied').profile.adConsent).toBe('denied');
});

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['CRLF line ends', text.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(text), null, '\t')],
])('a file with %s restores the same', (_name, variant) => {
  expect(parseBackup(variant)).toEqual({ backup: parseBackup(text).backup });
});

test.each([
  [{ id: 'empty' }, ' \n'],
  [{ id: 'damaged' }, text.slice(0, 200)],
  [{ id: 'foreign' }, '{"name":"other"}'],
  [{ id: 'foreign' }, 'BEGIN:VCALENDAR'],
  [{ id: 'newerVersion' }, text.replace('"version": 1', '"version": 2')],
  [
    { id: 'invalidValue', path: 'data.entries.0.from' },
    text.replace('"from": "2027-05-07"', '"from": "2027-02-31"'),
  ],
  [
    { id: 'invalidValue', path: 'data.entries' },
    text.replace('"to": "2027-05-07"', '"to": "2027-05-10"'),
  ],
])('a bad file is refused with %j', (problem, variant) => {
  expect(parseBackup(variant)).toEqual({ problem });
});

test('an oversized file is refused without being read', async () => {
  const readText = jest.fn();
  expect(await readBackup({ byteCount: MAX_BACKUP_MEGABYTES * 1_000_000 + 1, readText })).toEqual({
    problem: { id: 'tooLarge' },
  });
  expect(readText).not.toHaveBeenCalled();
});
