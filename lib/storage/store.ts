import { RECORD_NAMES, type AppData, type RecordName } from './appData';
import { createAtomicWriter, JOURNAL_KEY } from './journal';
import type { KeyValueStorage, RawValues } from './keyValueStorage';
import { encodeRecord, getStorageKey } from './recordCodec';
import { createSizeCheck } from './sizeLimit';
import { readSnapshot, type Snapshot } from './snapshot';

/** Returns the records to replace. Records that keep their identity are not written. */
export type DataChange<Data = AppData> = (data: Data) => Partial<AppData>;

export interface Store {
  getSnapshot: () => Snapshot;
  subscribe: (listener: () => void) => () => void;
  /** Rejects, leaving the data unchanged, if the write fails or the snapshot has a problem. */
  commitChange: (change: DataChange) => Promise<void>;
  /** Overwrites every record except the purchase, including unreadable ones. */
  replaceData: (data: Omit<AppData, 'purchase'>) => Promise<void>;
}

/** Changes run one at a time against the latest data and are published after they are written. */
export async function openStore(storage: KeyValueStorage): Promise<Store> {
  const writeAtomically = createAtomicWriter(storage);
  const checkSize = createSizeCheck();
  const listeners = new Set<() => void>();
  let snapshot = await readSnapshot(storage);
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = queue.then(task);
    // The caller receives the rejection through `result`; later tasks must still run.
    queue = result.catch(() => undefined);
    return result;
  }

  async function writeRecords(data: AppData, names: readonly RecordName[]): Promise<void> {
    const previous: RawValues = {};
    const next: RawValues = {};
    for (const name of names) {
      const key = getStorageKey(name);
      if (key in snapshot.raw) previous[key] = snapshot.raw[key];
      next[key] = encodeRecord(name, data[name]);
    }
    const raw = { ...snapshot.raw, ...next, [JOURNAL_KEY]: null };
    checkSize(raw);
    await writeAtomically(previous, next);
    snapshot = { raw, data, problem: null };
    listeners.forEach((listener) => listener());
  }

  return {
    getSnapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    commitChange: (change) =>
      enqueueTask(async () => {
        if (snapshot.problem)
          throw new Error(`Cannot commit: snapshot.problem is "${snapshot.problem}"`);
        const data = { ...snapshot.data, ...change(snapshot.data) };
        const changedNames = RECORD_NAMES.filter((name) => data[name] !== snapshot.data[name]);
        if (changedNames.length > 0) await writeRecords(data, changedNames);
      }),

    replaceData: (data) =>
      enqueueTask(async () => {
        if (snapshot.problem === 'newerVersion')
          throw new Error('Cannot replace data of a newer format version');
        await writeRecords({ ...data, purchase: snapshot.data.purchase }, RECORD_NAMES);
      }),
  };
}
