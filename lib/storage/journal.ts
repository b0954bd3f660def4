import * as v from 'valibot';

import { writeRawValues, type KeyValueStorage, type RawValues } from './keyValueStorage';

export const JOURNAL_KEY = 'langfrei.journal';

const journalSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(v.string(), v.nullable(v.string())),
);

/** The previous values in the journal `text`, or null if it is malformed. */
export function parseJournal(text: string): RawValues | null {
  const result = v.safeParse(journalSchema, text);
  return result.success ? result.output : null;
}

/** Writes `values` and removes the journal. The removal is the commit point. */
export async function finishTransaction(
  storage: KeyValueStorage,
  values: RawValues,
): Promise<void> {
  await writeRawValues(storage, values);
  await storage.removeItem(JOURNAL_KEY);
}

export type AtomicWriter = (previous: RawValues, next: RawValues) => Promise<void>;

/**
 * Writes several keys all or nothing, through an undo journal. Calls must not overlap.
 * The caller supplies `previous`, because iOS updates its read cache even if a write fails.
 */
export function createAtomicWriter(storage: KeyValueStorage): AtomicWriter {
  let pendingRollback: RawValues | null = null;

  const writeJournal = (values: RawValues): Promise<void> =>
    storage.setItem(JOURNAL_KEY, JSON.stringify(values));

  async function runPendingRollback(): Promise<void> {
    if (!pendingRollback) return;
    // The failed step may have removed the journal despite its error.
    await writeJournal(pendingRollback);
    await finishTransaction(storage, pendingRollback);
    pendingRollback = null;
  }

  return async (previous, next) => {
    await runPendingRollback();
    await writeJournal(previous);
    try {
      await finishTransaction(storage, next);
    } catch (error) {
      pendingRollback = previous;
      // A failed rollback is repeated before the next write or at the next launch.
      await runPendingRollback().catch(() => undefined);
      throw error;
    }
  };
}
