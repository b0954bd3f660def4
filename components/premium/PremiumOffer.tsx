import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useLocale } from '@/providers/LanguageProvider';
import { usePremium } from '@/providers/PremiumProvider';

import { PremiumFeatures } from './PremiumFeatures';
import { PurchaseControls } from './PurchaseControls';

/** The content of the paywall and of the premium sheet: the offer, or the confirmation. */
export function PremiumOffer({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useLocale();
  const { isPremium, client } = usePremium();
  useAnnouncement(isPremium ? t('premium.unlocked') : undefined);

  if (isPremium) {
    return (
      <EmptyState icon="check" title={t('premium.unlocked')} text={t('premium.unlockedText')}>
        <Button label={t('common.continue')} onPress={onContinue} />
      </EmptyState>
    );
  }
  return (
    <>
      <PremiumFeatures />
      {client ? (
        <PurchaseControls client={client} />
      ) : (
        <Banner title={t('premium.notForSale')} text={t('premium.notForSaleText')} />
      )}
    </>
  );
}
