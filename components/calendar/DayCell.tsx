import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { DayKind, DayMark } from '@/lib/account/dayMarks';
import { getDayOfMonth } from '@/lib/calendar/dates';
import { describeDay } from '@/lib/i18n/describeDay';
import type { ColorName } from '@/lib/theme/palettes';
import { useLocale } from '@/providers/LanguageProvider';

import type { DaySize } from './dayMetrics';
import { DayShape } from './DayShape';
import { useMarkStyles } from './useMarkStyles';

interface Props {
  mark: DayMark;
  size: DaySize;
  isSelected: boolean;
  onPress?: (mark: DayMark) => void;
}

const NUMERAL_COLORS: Record<DayKind, ColorName> = {
  workday: 'text',
  dayOff: 'textMuted',
  holiday: 'onHoliday',
  planned: 'onPlanned',
  suggested: 'text',
  taken: 'onTaken',
  sick: 'text',
};

/** Seven cells must fit in a row, so numerals grow only slightly with the system text size. */
export const MAX_NUMERAL_SCALE = 1.2;

export function DayCell({ mark, size, isSelected, onPress }: Props): ReactNode {
  const locale = useLocale();
  const markStyles = useMarkStyles();
  const { kind, isHalf, isToday } = mark;
  const hasShape = kind !== 'workday' && kind !== 'dayOff';

  const content = (
    <>
      {hasShape && <DayShape kind={kind} isHalf={isHalf} size={size} />}
      {isToday && <View style={[markStyles.todayDot, styles.today]} />}
      <Text
        variant={hasShape ? 'smallStrong' : 'small'}
        color={isHalf ? 'text' : NUMERAL_COLORS[kind]}
        maxFontSizeMultiplier={MAX_NUMERAL_SCALE}
        style={size === 'miniature' && styles.miniatureNumeral}
      >
        {getDayOfMonth(mark.day.date)}
      </Text>
    </>
  );

  // A miniature month is one button that carries the labels of its days.
  if (size === 'miniature') return <View style={styles.cell}>{content}</View>;
  const label = describeDay(locale, mark);
  return onPress ? (
    <Touchable
      aria-label={isSelected ? `${label}, ${locale.t('calendar.spoken.selected')}` : label}
      onPress={() => onPress(mark)}
      style={styles.cell}
    >
      {content}
    </Touchable>
  ) : (
    <View role="img" aria-label={label} accessible style={styles.cell}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  today: { position: 'absolute', top: 0 },
  miniatureNumeral: { fontSize: 10 },
});
