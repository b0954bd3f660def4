import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayShape } from '@/components/calendar/DayShape';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import type { LeaveEntry } from '@/lib/account/leaveEntry';
import { SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';

interface Props {
  entry: LeaveEntry;
  /** The days that `entry` charges to `year`. */
  days: number;
  year: number;
  onDelete: (entry: LeaveEntry) => void;
}

export const EntryRow = memo(function EntryRow({ entry, days, year, onDelete }: Props): ReactNode {
  const { t, formatRange } = useLocale();
  const navigation = useNavigation();
  const details = [
    t(`entry.statuses.${entry.status}`),
    entry.sick.length > 0 && t('entry.withIllness'),
    entry.days === 0 && t('entry.notCharged'),
    days !== entry.days && t('entry.shareOfYear', { year }),
    entry.note,
  ];

  return (
    <SwipeRow
      title={formatRange(entry)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <View style={styles.mark}>
          <DayShape kind={entry.status} size="miniature" />
        </View>
      }
      trailing={<Text>{t('common.days', { count: days })}</Text>}
      onEdit={() => navigation.navigate('LeaveEntry', { entryId: entry.id })}
      onDelete={() => onDelete(entry)}
    />
  );
});

const styles = StyleSheet.create({
  mark: { width: SPACE.lg, alignItems: 'center', justifyContent: 'center' },
});
