import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { DayMark } from '@/lib/account/dayMarks';
import { WEEKDAYS_FROM_MONDAY } from '@/lib/calendar/weekdays';
import { SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';

import { MAX_NUMERAL_SCALE } from './dayMetrics';
import { DayStrip, type DayInteraction } from './DayStrip';
import { splitIntoWeeks } from './splitIntoWeeks';

/** `marks` are those of one whole month. */
export function MonthGrid({
  marks,
  selection,
  onPressDay,
}: DayInteraction & { marks: readonly DayMark[] }): ReactNode {
  const { names } = useLocale();
  // A stable identity lets unchanged weeks skip rendering.
  const handlePress = useLatestCallback((mark: DayMark) => onPressDay?.(mark));
  return (
    <View>
      <Row gap="none" aria-hidden>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_NUMERAL_SCALE}
            isCentered
            style={styles.weekday}
          >
            {names.shortWeekdays[weekday]}
          </Text>
        ))}
      </Row>
      {splitIntoWeeks(marks).map((week, index) => (
        <DayStrip
          key={index}
          {...week}
          size="grid"
          columnCount={7}
          selection={selection}
          onPressDay={handlePress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ weekday: { flex: 1, paddingBottom: SPACE.xs } });
