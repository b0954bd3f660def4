import { saveEntries } from '@/lib/account/account';
import { EMPTY_DATA } from '@/lib/storage/appData';
import { StorageFullError } from '@/lib/storage/sizeLimit';
import { openStore } from '@/lib/storage/store';
import { buildData, buildEntry, buildResult, CREATED_AT } from '@/test/support/builders';
import { createMemoryStorage, encodeData } from '@/test/support/memoryStorage';

const PURCHASE = { premium: true, productId: 'premium', verifiedAt: CREATED_AT };
const STORED = encodeData(buildData({ entries: [{ from: '2027-05-07' }], purchase: PURCHASE }));
const addEntry = (from) => (data) => saveEntries(data, [buildEntry({ from })]);

test('empty storage is a first launch', async () => {
  expect((await openStore(createMemoryStorage())).getSnapshot()).toMatchObject({
    data: EMPTY_DATA,
    problem: null,
  });
});

test('concurrent changes each see the latest data', async () => {
  const store = await openStore(createMemoryStorage(STORED));
  await Promise.all([
    store.commitChange(addEntry('2027-06-01')),
    store.commitChange(addEntry('2027-06-02')),
  ]);
  expect(store.getSnapshot().data.entries).toHaveLength(3);
});

test('only changed records are written', async () => {
  const storage = createMemoryStorage(STORED);
  const setItem = jest.spyOn(storage, 'setItem');
  await (await openStore(storage)).commitChange(addEntry('2027-06-01'));
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['langfrei.journal', 'langfrei.entries']);
});

test('a change that could not be read back is refused', async () => {
  const store = await openStore(createMemoryStorage(STORED));
  const overlapping = buildEntry({ from: '2027-05-03', to: '2027-05-07' });
  await expect(store.commitChange((data) => saveEntries(data, [overlapping]))).rejects.toThrow(
    'non-overlapping',
  );
});

test('a change beyond the size limit is refused', async () => {
  const store = await openStore(createMemoryStorage(STORED));
  const result = buildResult();
  const results = Array.from({ length: 2000 }, (_, index) => ({ ...result, id: String(index) }));
  await expect(store.commitChange(() => ({ results }))).rejects.toThrow(StorageFullError);
});

test('deleting all data keeps only the purchase', async () => {
  const storage = createMemoryStorage(STORED);
  await (await openStore(storage)).replaceData(EMPTY_DATA);
  expect(Object.keys(storage.values)).toEqual(['langfrei.purchase']);
});

test('a failed read is reported', async () => {
  const storage = {
    ...createMemoryStorage(STORED),
    getItem: () => Promise.reject(new Error('I/O error')),
  };
  expect((await openStore(storage)).getSnapshot().problem).toBe('readFailed');
});

describe.each([
  ['truncated JSON', { 'langfrei.entries': '{"version":1,"da' }, 'invalid'],
  ['an empty string', { 'langfrei.profile': '' }, 'invalid'],
  ['an invalid record', { 'langfrei.entries': '{"version":1,"data":[{}]}' }, 'invalid'],
  ['entries without a profile', { 'langfrei.profile': null }, 'invalid'],
  ['a malformed journal', { 'langfrei.journal': '{' }, 'invalid'],
  ['a newer version', { 'langfrei.entries': '{"version":2,"data":{}}' }, 'newerVersion'],
  [
    'a newer version with another layout',
    { 'langfrei.entries': '{"version":2,"rows":[]}' },
    'newerVersion',
  ],
])('storage with %s', (_name, damage, problem) => {
  test(`has the problem ${problem}`, async () => {
    const store = await openStore(createMemoryStorage({ ...STORED, ...damage }));
    expect(store.getSnapshot().problem).toBe(problem);
  });

  test('is not written to', async () => {
    const storage = createMemoryStorage({ ...STORED, ...damage });
    await expect((await openStore(storage)).commitChange(() => ({ results: [] }))).rejects.toThrow(
      problem,
    );
    expect(storage.values).toEqual({ ...STORED, ...damage });
  });
});

test('unreadable data can be replaced', async () => {
  const storage = createMemoryStorage({ ...STORED, 'langfrei.entries': '{' });
  await (await openStore(storage)).replaceData(EMPTY_DATA);
  expect((await openStore(storage)).getSnapshot()).toMatchObject({
    problem: null,
    data: { profile: null, purchase: PURCHASE },
  });
});

test('data of a newer version cannot be replaced', async () => {
  const store = await openStore(
    createMemoryStorage({ 'langfrei.profile': '{"version":2,"data":{}}' }),
  );
  await expect(store.replaceData(EMPTY_DATA)).rejects.toThrow('newer');
});
