import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { NO_PURCHASE } from '@/lib/premium/purchase';
import { createPurchaseClient, type PurchaseClient } from '@/lib/premium/purchaseClient';

import { createRequiredContext } from './createRequiredContext';
import { useData, useRecord } from './DataProvider';
import { useServices } from './ServicesProvider';
import { subscribeToForeground } from './subscribeToForeground';

interface Premium {
  isPremium: boolean;
  /** Undefined if the entry point supplies no `Billing`. */
  client: PurchaseClient | undefined;
}

const [PremiumContext, usePremium] = createRequiredContext<Premium>('PremiumProvider');
export { usePremium };

export function PremiumProvider({ children }: PropsWithChildren): ReactNode {
  const { billing, getNow } = useServices();
  const { commitChange, replacementCount } = useData();
  const cachedPurchase = useRecord('purchase');
  const [isOwned, setIsOwned] = useState<boolean | null>(null);

  const client = useMemo(
    () =>
      billing &&
      createPurchaseClient(billing, (premium, productId) => {
        setIsOwned(premium);
        commitChange(({ purchase }) => ({
          purchase: premium
            ? {
                premium,
                productId: productId ?? purchase.productId,
                verifiedAt: getNow().toISOString(),
              }
            : NO_PURCHASE,
        })).catch(() => {
          // The record is only a cache: `isOwned` applies now, and the next check writes again.
        });
      }),
    [billing, commitChange, getNow],
  );

  useEffect(() => {
    if (!client) return undefined;
    client.verifyOwnership();
    return subscribeToForeground(client.verifyOwnership);
  }, [client, replacementCount]);

  const isPremium = isOwned ?? cachedPurchase.premium;
  const premium = useMemo((): Premium => ({ isPremium, client }), [isPremium, client]);
  return <PremiumContext value={premium}>{children}</PremiumContext>;
}
