import type { RawValues } from './keyValueStorage';

/** Android reads at most about 2 MB per key, and the journal can hold every record in one key. */
const MAX_STORED_BYTES = 1_800_000;

export class StorageFullError extends Error {
  constructor(byteCount: number) {
    super(`Stored size of ${byteCount} bytes exceeds MAX_STORED_BYTES (${MAX_STORED_BYTES})`);
  }
}

/**
 * Returns a function that throws `StorageFullError` if the journal could not hold all of `values`.
 */
export function createSizeCheck(): (values: RawValues) => void {
  const cache = new Map<string, { text: string | null; byteCount: number }>();

  function countJournalBytes(key: string, text: string | null): number {
    const cached = cache.get(key);
    if (cached?.text === text) return cached.byteCount;
    const byteCount = new TextEncoder().encode(JSON.stringify(text)).length;
    cache.set(key, { text, byteCount });
    return byteCount;
  }

  return (values) => {
    const byteCount = Object.entries(values).reduce(
      (sum, [key, text]) => sum + countJournalBytes(key, text),
      0,
    );
    if (byteCount > MAX_STORED_BYTES) throw new StorageFullError(byteCount);
  };
}
