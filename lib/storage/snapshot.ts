import { EMPTY_DATA, RECORD_NAMES, type AppData } from './appData';
import { finishTransaction, JOURNAL_KEY, parseJournal } from './journal';
import type { KeyValueStorage, RawValues } from './keyValueStorage';
import { decodeRecord, getStorageKey, type DecodeProblem } from './recordCodec';

export type ReadProblem = DecodeProblem | 'readFailed';

export interface Snapshot {
  /** The text of each key that could be read. */
  raw: RawValues;
  /** If `problem` is set, unreadable records hold their empty value. */
  data: AppData;
  problem: ReadProblem | null;
}

const PROBLEMS_BY_PRIORITY: ReadProblem[] = ['newerVersion', 'readFailed', 'invalid'];

async function readRawValues(
  storage: KeyValueStorage,
  problems: Set<ReadProblem>,
): Promise<RawValues> {
  const raw: RawValues = {};
  await Promise.all(
    [JOURNAL_KEY, ...RECORD_NAMES.map(getStorageKey)].map(async (key) => {
      try {
        raw[key] = await storage.getItem(key);
      } catch {
        problems.add('readFailed');
      }
    }),
  );
  return raw;
}

function decodeRecords(raw: RawValues, problems: Set<ReadProblem>): AppData {
  let data = EMPTY_DATA;
  for (const name of RECORD_NAMES) {
    const decoded = decodeRecord(name, raw[getStorageKey(name)] ?? null);
    if ('problem' in decoded) problems.add(decoded.problem);
    else data = { ...data, [name]: decoded.value };
  }
  // Records without a profile indicate a lost key, not a first launch.
  const hasRecords = [data.years, data.entries, data.scenarios, data.results].some(
    (list) => list.length > 0,
  );
  if (!data.profile && hasRecords) problems.add('invalid');
  return data;
}

/** Reads all records. It writes only to roll back an interrupted transaction on readable data. */
export async function readSnapshot(storage: KeyValueStorage): Promise<Snapshot> {
  const problems = new Set<ReadProblem>();
  const stored = await readRawValues(storage, problems);
  const journalText = stored[JOURNAL_KEY];
  const journal = journalText ? parseJournal(journalText) : null;
  if (journalText && !journal) problems.add('invalid');

  const raw = { ...stored, ...journal };
  const data = decodeRecords(raw, problems);
  if (journal && problems.size === 0) {
    await finishTransaction(storage, journal).catch(() => problems.add('readFailed'));
  }
  return {
    raw,
    data,
    problem: PROBLEMS_BY_PRIORITY.find((problem) => problems.has(problem)) ?? null,
  };
}
