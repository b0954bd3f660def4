import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import type { YearChange } from '@/lib/account/ledgerComparison';
import { useLocale } from '@/providers/LanguageProvider';

export function ChangePreview({ changes }: { changes: readonly YearChange[] }): ReactNode {
  const { t, formatChange } = useLocale();
  return (
    <Card aria-live="polite">
      <Text variant="bodyStrong">{t('account.effect')}</Text>
      {changes.length === 0 && <Hint>{t('account.noEffect')}</Hint>}
      {changes.map(({ firstYear, lastYear, terms }) => (
        <Column key={firstYear} gap="xs">
          <Text variant="smallStrong" color="primary">
            {firstYear === lastYear ? firstYear : `${firstYear}–${lastYear}`}
          </Text>
          {terms.map(({ name, before, after }) => (
            <ValueRow
              key={name}
              label={t(`statement.lines.${name}`)}
              value={formatChange(before, after)}
            />
          ))}
        </Column>
      ))}
    </Card>
  );
}
