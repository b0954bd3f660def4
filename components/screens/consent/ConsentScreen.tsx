import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/providers/LanguageProvider';

import { ConsentQuestion } from './ConsentQuestion';

/** The prompt that follows onboarding. */
export function ConsentScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('consent.title')} isRoot>
      <ConsentQuestion />
    </Screen>
  );
}
