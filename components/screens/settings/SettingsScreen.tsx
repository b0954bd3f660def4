import type { ReactNode } from 'react';

import { DeleteAllButton } from '@/components/exchange/DeleteAllButton';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/providers/LanguageProvider';

import { AppRows } from './AppRows';
import { ProfileRows } from './ProfileRows';
import { WeekHero } from './WeekHero';

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('tabs.Settings')} isRoot>
      <WeekHero />
      <ProfileRows />
      <Heading>{t('settings.app')}</Heading>
      <AppRows />
      <DeleteAllButton label={t('deleteAll.action')} />
    </Screen>
  );
}
