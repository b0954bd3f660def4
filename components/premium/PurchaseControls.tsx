import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import type { BuyResult, RestoreResult } from '@/lib/premium/billing';
import type { PurchaseClient } from '@/lib/premium/purchaseClient';
import { useLocale } from '@/providers/LanguageProvider';

import { useProduct } from './useProduct';

type PurchaseState = 'idle' | 'buying' | 'restoring' | BuyResult | RestoreResult;

const UNSUCCESSFUL_RESULTS = ['pending', 'refused', 'unreachable', 'none'] as const;

export function PurchaseControls({ client }: { client: PurchaseClient }): ReactNode {
  const { t } = useLocale();
  const { product, reloadProduct } = useProduct(client);
  const [state, setState] = useState<PurchaseState>('idle');
  const outcome =
    product === 'unreachable' ? product : UNSUCCESSFUL_RESULTS.find((result) => result === state);

  async function buyPremium(): Promise<void> {
    setState('buying');
    setState(await client.buyPremium());
  }

  async function restorePurchase(): Promise<void> {
    setState('restoring');
    setState(await client.restorePurchase());
  }

  return (
    <Column gap="sm">
      {outcome && (
        <Banner
          tone={outcome === 'pending' ? 'info' : 'warning'}
          title={t(`premium.outcomes.${outcome}`)}
          text={t(`premium.outcomeHints.${outcome}`)}
          isAnnounced
        />
      )}
      {product === 'loading' && (
        <Button label={t('premium.loadingPrice')} isBusy onPress={buyPremium} />
      )}
      {product === 'unreachable' && <Button label={t('common.retry')} onPress={reloadProduct} />}
      {typeof product === 'object' && (
        <Button
          label={t('premium.buy', { price: product.price })}
          isBusy={state === 'buying'}
          isDisabled={state === 'restoring'}
          onPress={buyPremium}
        />
      )}
      <Text variant="small" color="textMuted" isCentered>
        {t('premium.oneTime')}
      </Text>
      <Button
        label={t('premium.restore')}
        variant="plain"
        isBusy={state === 'restoring'}
        isDisabled={state === 'buying'}
        onPress={restorePurchase}
      />
    </Column>
  );
}
