import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { getLocalDate } from '@/lib/calendar/dates';
import { MAX_BACKUP_MEGABYTES, readBackup, type BackupResult } from '@/lib/exchange/backup';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useRestore } from '@/providers/useRestore';

import { BackupContents } from './BackupContents';

/** Picks a backup file, shows what it holds and restores it after confirmation. */
export function RestoreButton({
  variant = 'secondary',
}: {
  variant?: 'secondary' | 'plain';
}): ReactNode {
  const { t } = useLocale();
  const { files } = useServices();
  const restoreBackup = useRestore();
  const [result, setResult] = useState<BackupResult | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  async function pickBackup(): Promise<void> {
    try {
      const file = await files.pickFile();
      setResult(file && (await readBackup(file)));
      setIsConfirming(true);
    } catch {
      setResult({ problem: { id: 'unreadable' } });
    }
  }

  return (
    <>
      {result && 'problem' in result && (
        <Banner
          tone="danger"
          title={t(`backup.problems.${result.problem.id}`, {
            path: result.problem.path,
            megabytes: MAX_BACKUP_MEGABYTES,
          })}
          text={t('backup.nothingChanged')}
          isAnnounced
        />
      )}
      <Button label={t('backup.restore')} icon="upload" variant={variant} onPress={pickBackup} />
      {result && 'backup' in result && (
        <ConfirmSheet
          title={t('backup.confirmTitle')}
          text={t('backup.confirmText')}
          confirmLabel={t('backup.confirm')}
          confirmVariant="primary"
          isOpen={isConfirming}
          onConfirm={() => restoreBackup(result.backup)}
          onClose={() => setIsConfirming(false)}
        >
          <BackupContents
            title={t('backup.createdOn', { date: getLocalDate(new Date(result.backup.createdAt)) })}
            data={result.backup.data}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
