import type { ReactNode } from 'react';

import { BackupContents } from '@/components/exchange/BackupContents';
import { RestoreButton } from '@/components/exchange/RestoreButton';
import { useFileExport } from '@/components/exchange/useFileExport';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { createBackupFile } from '@/lib/exchange/backup';
import { useAccount } from '@/providers/AccountProvider';
import { useRecord } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';

export function BackupScreen(): ReactNode {
  const { t } = useLocale();
  const { getNow } = useServices();
  const { exportFile } = useFileExport();
  const data = {
    ...useAccount().account,
    scenarios: useRecord('scenarios'),
    results: useRecord('results'),
    preferences: useRecord('preferences'),
  };

  return (
    <Screen title={t('backup.title')}>
      <Text>{t('backup.text')}</Text>
      <BackupContents title={t('backup.onThisDevice')} data={data} />
      <Button
        label={t('backup.save')}
        icon="download"
        onPress={() => exportFile(createBackupFile(data, getNow()))}
      />
      <RestoreButton />
      <Hint>{t('backup.privacy')}</Hint>
    </Screen>
  );
}
