import { RECORD_NAMES } from '@/lib/storage/appData';
import { encodeRecord, getStorageKey } from '@/lib/storage/recordCodec';

export function createMemoryStorage(initialValues = {}) {
  const values = { ...initialValues };
  return {
    values,
    getItem: async (key) => values[key] ?? null,
    setItem: async (key, value) => {
      values[key] = value;
    },
    removeItem: async (key) => {
      delete values[key];
    },
  };
}

/** The stored text of each non-empty record of `data`, by storage key. */
export function encodeData(data) {
  const entries = RECORD_NAMES.map((name) => [getStorageKey(name), encodeRecord(name, data[name])]);
  return Object.fromEntries(entries.filter(([, text]) => text !== null));
}
