import { useEffect, useState } from 'react';

import type { Product } from '@/lib/premium/billing';
import type { PurchaseClient } from '@/lib/premium/purchaseClient';
import { useIsOnline } from '@/providers/NetworkProvider';

type ProductState = Product | 'loading' | 'unreachable';

/** Loads the product, and loads it again when the connection returns. */
export function useProduct(client: PurchaseClient): {
  product: ProductState;
  reloadProduct: () => void;
} {
  const isOnline = useIsOnline();
  const [product, setProduct] = useState<ProductState>('loading');
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    if (isOnline) client.loadProduct().then((result) => isCurrent && setProduct(result));
    return () => {
      isCurrent = false;
    };
  }, [client, isOnline, attemptCount]);

  function reloadProduct(): void {
    setProduct('loading');
    setAttemptCount(attemptCount + 1);
  }

  return { product: isOnline ? product : 'unreachable', reloadProduct };
}
