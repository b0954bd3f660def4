import { getLocalDate } from '@/lib/calendar/dates';
import type { DeviceServices } from '@/lib/services';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { openStore } from '@/lib/storage/store';

import { createSample, type SampleName } from './samples';

const SEEDED_KEY = 'seeded';

/** A separate key space per sample, seeded once, so that a sample never overwrites other data. */
export function createSampleStorage(
  { storage, getNow }: DeviceServices,
  name: SampleName,
): KeyValueStorage {
  const prefix = `sample.${name}.`;
  const sampleStorage: KeyValueStorage = {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
  };

  async function seedSample(): Promise<void> {
    if (await sampleStorage.getItem(SEEDED_KEY)) return;
    const store = await openStore(sampleStorage);
    await store.replaceData(createSample(name, getLocalDate(getNow())));
    await sampleStorage.setItem(SEEDED_KEY, 'true');
  }

  const seeding = seedSample();
  return { ...sampleStorage, getItem: (key) => seeding.then(() => sampleStorage.getItem(key)) };
}
