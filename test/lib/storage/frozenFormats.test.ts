// The files in test/formats are frozen samples of each format version. Never edit them; add
// new ones.
import { readFileSync } from 'node:fs';

import { calculateLedger, getLedgerYear } from '@/lib/account/ledger';
import { parseBackup } from '@/lib/exchange/backup';
import { openStore } from '@/lib/storage/store';
import storageV1 from '@/test/formats/storage-v1.json';
import { createMemoryStorage } from '@/test/support/memoryStorage';

const backupText = readFileSync('test/formats/backup-v1.json', 'utf8');

describe.each([
  ['storage', async () => (await openStore(createMemoryStorage(storageV1))).getSnapshot().data],
  ['backup', async () => parseBackup(backupText).backup.data],
])('%s format version 1', (_name, readData) => {
  test('opens with every field', async () => {
    expect(await readData()).toMatchObject(JSON.parse(backupText).data);
  });

  test('gives the same balance', async () => {
    expect(getLedgerYear(calculateLedger(await readData(), '2027-09-01'), 2027)).toMatchObject({
      entitlement: 30,
      carriedOver: 4,
      adjustment: -2,
      taken: 8.5,
      planned: 4.5,
      lapsed: 2,
      remaining: 17,
    });
  });
});
