import type { ReactNode } from 'react';

import { shouldShowAd } from '@/lib/premium/gates';
import { useAccount } from '@/providers/AccountProvider';
import { useIsOnline } from '@/providers/NetworkProvider';
import { usePremium } from '@/providers/PremiumProvider';
import { useServices } from '@/providers/ServicesProvider';

export function AdBanner(): ReactNode {
  const { adSlot } = useServices();
  const { isPremium } = usePremium();
  const isOnline = useIsOnline();
  const consent = useAccount().profile.adConsent;
  return shouldShowAd({ consent, isPremium, isOnline }) && adSlot?.show(consent);
}
