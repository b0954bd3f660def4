import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { DayMark } from '@/lib/account/dayMarks';
import { getWeekday } from '@/lib/calendar/dates';
import { WEEKDAYS_FROM_MONDAY } from '@/lib/calendar/weekdays';
import { SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';

import { MAX_NUMERAL_SCALE } from './DayCell';
import { DayStrip, type DayInteraction } from './DayStrip';

interface Props extends DayInteraction {
  /** The marks of one whole month. */
  marks: readonly DayMark[];
  size: 'grid' | 'miniature';
}

export function MonthGrid({ marks, size, ...interaction }: Props): ReactNode {
  const { names } = useLocale();
  const firstColumn = WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(marks[0].day.date));
  const weekCount = Math.ceil((firstColumn + marks.length) / 7);

  return (
    <View>
      {size === 'grid' && (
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
      )}
      {Array.from({ length: weekCount }, (_, week) => (
        <DayStrip
          key={week}
          marks={marks.slice(Math.max(0, week * 7 - firstColumn), (week + 1) * 7 - firstColumn)}
          size={size}
          columnCount={7}
          startColumn={week === 0 ? firstColumn : 0}
          {...interaction}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ weekday: { flex: 1, paddingBottom: SPACE.xs } });
