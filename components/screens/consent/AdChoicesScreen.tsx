import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { usePremium } from '@/providers/PremiumProvider';

import { ConsentQuestion } from './ConsentQuestion';

export function AdChoicesScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { profile } = useAccount();
  const { isPremium } = usePremium();
  return (
    <Screen title={t('consent.title')}>
      <Banner
        title={t(`consent.states.${profile.adConsent}`)}
        text={isPremium ? t('consent.premium') : undefined}
      />
      <ConsentQuestion onAnswered={navigation.goBack} />
    </Screen>
  );
}
