import type { ReactNode } from 'react';

import { DeleteAllButton } from '@/components/exchange/DeleteAllButton';
import { RestoreButton } from '@/components/exchange/RestoreButton';
import { useFileExport } from '@/components/exchange/useFileExport';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { useData, type ReadProblem } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { KeepReadableButton } from './KeepReadableButton';

interface Props {
  cause: ReadProblem | 'crash';
  onRetry: () => void;
}

/** Shown instead of the app if its data cannot be read or drawn. It writes nothing unasked. */
export function RecoveryScreen({ cause, onRetry }: Props): ReactNode {
  const { t } = useLocale();
  const { getSnapshot } = useData();
  const { exportFile } = useFileExport();

  function exportRawData(): void {
    exportFile({
      name: 'langfrei-raw-data.json',
      mimeType: 'application/json',
      text: JSON.stringify(getSnapshot().raw, null, 2),
    });
  }

  return (
    <Screen title="Langfrei" isRoot>
      <EmptyState
        icon="life-buoy"
        title={t(`recovery.${cause}.title`)}
        text={t(`recovery.${cause}.text`)}
      >
        <Button
          label={t(cause === 'crash' ? 'recovery.backToApp' : 'common.retry')}
          onPress={onRetry}
        />
      </EmptyState>
      <Column>
        <Heading>{t('recovery.otherWays')}</Heading>
        <Hint>{t('recovery.rawDataHint')}</Hint>
        <Button
          label={t('recovery.saveRawData')}
          icon="download"
          variant="secondary"
          onPress={exportRawData}
        />
        {cause !== 'newerVersion' && (
          <>
            <RestoreButton />
            {cause === 'invalid' && <KeepReadableButton />}
            <DeleteAllButton label={t('recovery.startOver')} />
          </>
        )}
      </Column>
    </Screen>
  );
}
