import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isMarkedKind, type DayKind, type DayMark } from '@/lib/account/dayMarks';
import { getDayOfMonth } from '@/lib/calendar/dates';
import { describeDay } from '@/lib/i18n/describeDay';
import type { ColorName } from '@/lib/theme/palettes';
import { useLocale } from '@/providers/LanguageProvider';

import { MAX_NUMERAL_SCALE, type DaySize } from './dayMetrics';
import { DayShape } from './DayShape';
import { useMarkStyles } from './useMarkStyles';

interface Props {
  mark: DayMark;
  size: DaySize;
  isSelected?: boolean;
  onPress?: (mark: DayMark) => void;
  style?: ViewStyle;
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

export function DayCell({ mark, size, isSelected, onPress, style }: Props): ReactNode {
  const locale = useLocale();
  const markStyles = useMarkStyles();
  const { kind, isHalf, isToday } = mark;
  const isMiniature = size === 'miniature';
  const regularVariant = isMarkedKind(kind) ? 'smallStrong' : 'small';

  const content = (
    <>
      {isMarkedKind(kind) && <DayShape kind={kind} isHalf={isHalf} size={size} />}
      {isToday && <View style={[markStyles.todayDot, styles.today]} />}
      <Text
        variant={isMiniature ? 'miniatureStrong' : regularVariant}
        color={isHalf ? 'text' : NUMERAL_COLORS[kind]}
        maxFontSizeMultiplier={isMiniature ? 1 : MAX_NUMERAL_SCALE}
      >
        {getDayOfMonth(mark.day.date)}
      </Text>
    </>
  );

  // A miniature month is one button that carries the labels of its days.
  if (isMiniature) return <View style={[styles.cell, style]}>{content}</View>;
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
});
