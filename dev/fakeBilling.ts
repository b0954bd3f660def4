import { FORMATTERS } from '@/lib/i18n/formatter';
import { resolveLanguage } from '@/lib/i18n/languages';
import type { Billing, BuyResult, RestoreResult } from '@/lib/premium/billing';
import type { DeviceServices } from '@/lib/services';

export interface FakeBillingOptions {
  buyResult?: BuyResult;
  /** By default a restore reports whether the product is owned. */
  restoreResult?: RestoreResult;
  /** Overrides the remembered ownership at launch. False simulates a refund. */
  isOwned?: boolean;
  isUnreachable?: boolean;
  delayMs?: number;
}

/** Outside the app's own keys, so that it survives "Delete all data" as a store account would. */
const OWNERSHIP_KEY = 'fakeStore.owned';
const PRICE_CENTS = 499;

export function createFakeBilling(
  device: DeviceServices,
  options: FakeBillingOptions = {},
): Billing {
  const { storage } = device;
  const setOwned = (isOwned: boolean): Promise<void> =>
    storage.setItem(OWNERSHIP_KEY, String(isOwned));
  const getOwned = async (): Promise<boolean> => (await storage.getItem(OWNERSHIP_KEY)) === 'true';
  const initialization = options.isOwned === undefined ? undefined : setOwned(options.isOwned);
  let isOnline = true;
  device.subscribeToNetwork((state) => {
    isOnline = state;
  });

  async function connectToStore(): Promise<boolean> {
    await initialization;
    if (options.delayMs) await new Promise((resolve) => setTimeout(resolve, options.delayMs));
    return isOnline && !options.isUnreachable;
  }

  async function requireConnection(): Promise<void> {
    if (!(await connectToStore())) throw new Error('The fake store is unreachable');
  }

  return {
    async getProduct() {
      await requireConnection();
      const { formatMoney } = FORMATTERS[resolveLanguage('device', device.getLanguageCode())];
      return { productId: 'premium', price: formatMoney(PRICE_CENTS) };
    },

    async buy() {
      if (!(await connectToStore())) return 'unreachable';
      const result = options.buyResult ?? 'purchased';
      if (result === 'purchased') await setOwned(true);
      return result;
    },

    async restore() {
      await requireConnection();
      if (options.restoreResult === 'restored') await setOwned(true);
      return options.restoreResult ?? ((await getOwned()) ? 'restored' : 'none');
    },

    async isOwned() {
      await requireConnection();
      return getOwned();
    },
  };
}
