import type { DeviceServices } from '@/lib/services';
import type { Services } from '@/providers/ServicesProvider';
import * as v from 'valibot';

import { fakeAdSlot } from './fakeAdSlot';
import { createFakeBilling } from './fakeBilling';
import { SAMPLE_NAMES } from './samples';
import { createSampleStorage } from './sampleStorage';

/** The URL query parameters described in docs/development.md. */
const querySchema = v.partial(
  v.object({
    sample: v.picklist(SAMPLE_NAMES),
    buy: v.picklist(['purchased', 'pending', 'refused', 'unreachable']),
    restore: v.picklist(['restored', 'none']),
    owned: v.pipe(
      v.picklist(['true', 'false']),
      v.transform((text) => text === 'true'),
    ),
    store: v.literal('unreachable'),
    delay: v.pipe(v.string(), v.digits(), v.transform(Number)),
  }),
);

export function createDevServices(device: DeviceServices, queryParams: object): Services {
  const query = v.parse(querySchema, queryParams);
  return {
    ...device,
    storage: query.sample ? createSampleStorage(device, query.sample) : device.storage,
    adSlot: fakeAdSlot,
    billing: createFakeBilling(device, {
      buyResult: query.buy,
      restoreResult: query.restore,
      isOwned: query.owned,
      isUnreachable: query.store === 'unreachable',
      delayMs: query.delay,
    }),
  };
}
