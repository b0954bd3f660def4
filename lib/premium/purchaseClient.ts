import type { Billing, BuyResult, Product, RestoreResult } from './billing';
import { callWithTimeout } from './billingTimeout';

/** A `Billing` whose calls never reject and whose answers are applied in a safe order. */
export interface PurchaseClient {
  loadProduct: () => Promise<Product | 'unreachable'>;
  buyPremium: () => Promise<BuyResult>;
  restorePurchase: () => Promise<RestoreResult | 'unreachable'>;
  verifyOwnership: () => Promise<void>;
}

/** `productId` is undefined until the store has returned the product. */
export type OwnershipListener = (isOwned: boolean, productId: string | undefined) => void;

export function createPurchaseClient(
  billing: Billing,
  onOwnership: OwnershipListener,
): PurchaseClient {
  let productId: string | undefined;
  let activePurchase: Promise<BuyResult> | null = null;
  let unlockCount = 0;

  function unlockPremium(): void {
    unlockCount++;
    onOwnership(true, productId);
  }

  async function runPurchase(): Promise<BuyResult> {
    try {
      // No timeout: the user can spend any time in the store's payment dialog.
      const result = await billing.buy();
      if (result === 'purchased') unlockPremium();
      return result;
    } catch {
      return 'unreachable';
    }
  }

  return {
    async loadProduct() {
      const product = await callWithTimeout(() => billing.getProduct());
      if (product !== 'unreachable') productId = product.productId;
      return product;
    },

    buyPremium() {
      activePurchase ??= runPurchase().finally(() => {
        activePurchase = null;
      });
      return activePurchase;
    },

    async restorePurchase() {
      const result = await callWithTimeout(() => billing.restore());
      if (result === 'restored') unlockPremium();
      return result;
    },

    async verifyOwnership() {
      const unlockCountAtRequest = unlockCount;
      const isOwned = await callWithTimeout(() => billing.isOwned());
      if (isOwned === true) unlockPremium();
      // A negative answer is stale if premium was unlocked while the request was in flight.
      if (isOwned === false && unlockCount === unlockCountAtRequest) onOwnership(false, productId);
    },
  };
}
