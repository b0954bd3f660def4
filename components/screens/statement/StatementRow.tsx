import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { StatementLine } from '@/lib/account/statement';
import { describeDeadline } from '@/lib/i18n/describeDeadline';
import { useLocale } from '@/providers/LanguageProvider';

export function StatementRow({ line, year }: { line: StatementLine; year: number }): ReactNode {
  const locale = useLocale();
  const { t, formatRange, formatSignedNumber } = locale;
  const navigation = useNavigation();
  const { entry, range, deadline } = line;
  const details = [
    range && formatRange(range),
    deadline && describeDeadline(locale, deadline),
    entry && entry.sick.length > 0 && t('entry.withIllness'),
    line.note,
    line.isTyped && t('statement.typed'),
  ];

  function openEditor(): void {
    if (entry) navigation.navigate('LeaveEntry', { entryId: entry.id });
    else navigation.navigate('YearFigures', { year });
  }

  return (
    <ListRow
      title={t(`statement.lines.${line.kind}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      actionIcon={null}
      onPress={openEditor}
      trailing={
        <View style={styles.amounts}>
          <Text variant="bodyStrong" isTabular>
            {formatSignedNumber(line.days)}
          </Text>
          <Hint>{t('statement.balance', { days: line.balance })}</Hint>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ amounts: { marginLeft: 'auto', alignItems: 'flex-end' } });
