/** The subset of AsyncStorage that the app uses. No operation spans several keys atomically. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Stored text by key. Null means that the key is absent. */
export type RawValues = Record<string, string | null>;

export async function writeRawValues(storage: KeyValueStorage, values: RawValues): Promise<void> {
  for (const [key, value] of Object.entries(values)) {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
  }
}
