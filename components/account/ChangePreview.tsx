import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Hint } from '@/components/ui/Hint';
import { Text } from '@/components/ui/Text';
import { LIVE_REGION, useAnnouncement } from '@/components/ui/useAnnouncement';
import { ValueRow } from '@/components/ui/ValueRow';
import type { YearChange } from '@/lib/account/ledgerComparison';
import { useLocale } from '@/providers/LanguageProvider';

export function ChangePreview({ changes }: { changes: readonly YearChange[] }): ReactNode {
  const { t, formatChange } = useLocale();
  return (
    <Card>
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

/** The change of one year's remaining days, for a form's footer. */
export function BalanceChange({ change }: { change: YearChange }): ReactNode {
  const { t, formatChange } = useLocale();
  const balance = change.terms.find(({ name }) => name === 'remaining');
  const label = t('account.remainingIn', { year: change.firstYear });
  const value = balance && formatChange(balance.before, balance.after);
  useAnnouncement(value && `${label}: ${value}`);
  return value ? (
    <View aria-live={LIVE_REGION}>
      <ValueRow label={label} value={value} />
    </View>
  ) : null;
}
