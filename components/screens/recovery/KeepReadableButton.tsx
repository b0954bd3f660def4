import { useState, type ReactNode } from 'react';

import { BackupContents } from '@/components/exchange/BackupContents';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useData } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';

/** Discards the invalid records. Hidden if the profile is one of them. */
export function KeepReadableButton(): ReactNode {
  const { t } = useLocale();
  const { getSnapshot, replaceData } = useData();
  const [isConfirming, setIsConfirming] = useState(false);
  const { profile, ...records } = getSnapshot().data;
  const keepRecords = useAction(() => replaceData({ profile, ...records }));
  if (!profile) return null;

  return (
    <>
      <Button
        label={t('recovery.keepReadable')}
        icon="check"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('recovery.keepReadable')}
        text={t('recovery.keepReadableText')}
        confirmLabel={t('common.continue')}
        isOpen={isConfirming}
        onConfirm={keepRecords}
        onClose={() => setIsConfirming(false)}
      >
        <BackupContents title={t('recovery.readable')} data={{ profile, ...records }} />
      </ConfirmSheet>
    </>
  );
}
