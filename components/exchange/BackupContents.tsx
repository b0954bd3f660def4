import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { getTermsOn } from '@/lib/account/terms';
import type { BackupData } from '@/lib/exchange/backup';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/TodayProvider';

const COUNTED_RECORDS = ['entries', 'scenarios', 'results'] as const;

export function BackupContents({ title, data }: { title: string; data: BackupData }): ReactNode {
  const { t } = useLocale();
  const { state } = getTermsOn(data.profile, useToday());
  return (
    <Card>
      <Text variant="bodyStrong">{title}</Text>
      <Column gap="xs">
        <ValueRow label={t('profile.state')} value={t(`states.${state}`)} />
        {COUNTED_RECORDS.map((name) => (
          <ValueRow
            key={name}
            label={t(`backup.records.${name}`)}
            value={String(data[name].length)}
          />
        ))}
      </Column>
    </Card>
  );
}
