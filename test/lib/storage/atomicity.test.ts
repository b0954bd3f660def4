import { saveEntries, updateLeaveYear, updateProfile } from '@/lib/account/account';
import { EMPTY_DATA } from '@/lib/storage/appData';
import { openStore } from '@/lib/storage/store';
import { buildData, buildEntry, buildResult, buildScenario } from '@/test/support/builders';
import { createMemoryStorage, encodeData } from '@/test/support/memoryStorage';

const OLD_DATA = buildData({
  years: [{ year: 2027, usedBefore: 5 }],
  entries: [{ from: '2027-05-07' }],
  scenarios: [buildScenario()],
});
const BACKUP_DATA = buildData({
  profile: { state: 'DE-BY' },
  entries: [{ from: '2027-08-02' }],
  results: [buildResult()],
});
const NEW_ENTRIES = ['2027-06-01', '2027-07-01', '2027-09-01'].map((from) => buildEntry({ from }));

const WRITES = {
  save: (store) =>
    store.commitChange((data) =>
      saveEntries(updateLeaveYear(data, 2027, { usedBefore: 4 }), [NEW_ENTRIES[0]]),
    ),
  'book all': (store) => store.commitChange((data) => saveEntries(data, NEW_ENTRIES)),
  'edit profile': (store) =>
    store.commitChange((data) => updateProfile(data, { workdays: [1, 2] })),
  restore: (store) => store.replaceData(BACKUP_DATA),
  'delete all': (store) => store.replaceData(EMPTY_DATA),
};

/** Rejects each write whose index satisfies `shouldFail`, before or after it takes effect. */
function injectFaults(storage, shouldFail, takesEffect = false) {
  const faulty = { ...storage, writeCount: 0 };
  for (const method of ['setItem', 'removeItem']) {
    faulty[method] = async (...args) => {
      const isFailing = shouldFail(faulty.writeCount++);
      if (!isFailing || takesEffect) await storage[method](...args);
      if (isFailing) throw new Error('Injected fault');
    };
  }
  return faulty;
}

const createStorage = () => createMemoryStorage(encodeData(OLD_DATA));
const listIndexes = (count) => Array.from({ length: count }, (_, index) => index);

async function readAfterRestart(storage) {
  const { data, problem } = (await openStore(storage)).getSnapshot();
  expect(problem).toBeNull();
  return data;
}

describe.each(Object.entries(WRITES))('%s', (_name, runWrite) => {
  let stepIndexes;
  let newData;

  beforeAll(async () => {
    const storage = injectFaults(createStorage(), () => false);
    await runWrite(await openStore(storage));
    stepIndexes = listIndexes(storage.writeCount);
    newData = await readAfterRestart(storage);
  });

  async function runFailingWrite(shouldFail, takesEffect) {
    const storage = createStorage();
    const store = await openStore(injectFaults(storage, shouldFail, takesEffect));
    await expect(runWrite(store)).rejects.toThrow('Injected fault');
    return { storage, store };
  }

  test('changes the data if nothing fails', () => {
    expect(newData).not.toEqual(OLD_DATA);
  });

  describe.each([false, true])('when the failing step takes effect: %s', (takesEffect) => {
    test('a failure at any step leaves the old data', async () => {
      for (const step of stepIndexes) {
        const { storage, store } = await runFailingWrite((index) => index === step, takesEffect);
        expect(store.getSnapshot().data).toEqual(OLD_DATA);
        expect(await readAfterRestart(storage)).toEqual(OLD_DATA);
      }
    });

    test('a failure at any step, then a kill at any step of the rollback, leaves the old or the new data', async () => {
      for (const step of stepIndexes) {
        for (const rollbackStep of stepIndexes) {
          const storage = createStorage();
          const killed = injectFaults(storage, (index) => index > step + rollbackStep);
          await expect(
            runWrite(await openStore(injectFaults(killed, (index) => index === step, takesEffect))),
          ).rejects.toThrow();
          expect([OLD_DATA, newData]).toContainEqual(await readAfterRestart(storage));
        }
      }
    });
  });

  test('a kill at any step, then a kill at any step of the recovery, leaves the old data', async () => {
    for (const step of stepIndexes) {
      for (const recoveryStep of stepIndexes) {
        const { storage } = await runFailingWrite((index) => index >= step);
        await openStore(injectFaults(storage, (index) => index >= recoveryStep));
        expect(await readAfterRestart(storage)).toEqual(OLD_DATA);
      }
    }
  });

  test('a failed rollback is completed before the next write', async () => {
    for (const step of stepIndexes.slice(1)) {
      const { storage, store } = await runFailingWrite(
        (index) => index === step || index === step + 1,
      );
      const results = [buildResult({ id: 'later' })];
      await store.commitChange(() => ({ results }));
      expect(await readAfterRestart(storage)).toEqual({ ...OLD_DATA, results });
    }
  });
});
