import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { isMarkedKind, type DayMark } from '@/lib/account/dayMarks';
import { getDayOfMonth } from '@/lib/calendar/dates';
import type { Run } from '@/lib/calendar/runs';

import { Bands } from './Bands';
import { DayCell } from './DayCell';
import { DAY_METRICS, getColumnPosition } from './dayMetrics';
import { splitIntoWeeks, type Week } from './splitIntoWeeks';

const ROW_HEIGHT = DAY_METRICS.miniature.row;
const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

const needsOwnCell = (mark: DayMark): boolean => isMarkedKind(mark.kind) || mark.isToday;

function getPosition({ startColumn }: Week, row: number, { start, end }: Run): ViewStyle {
  return {
    top: row * ROW_HEIGHT,
    ...getColumnPosition({ start: startColumn + start, end: startColumn + end }, 7),
  };
}

function joinPlainNumerals(weeks: readonly Week[], column: number): string {
  const marks = weeks.map((week): DayMark | undefined => week.marks[column - week.startColumn]);
  return marks
    .map((mark) => (mark && !needsOwnCell(mark) ? getDayOfMonth(mark.day.date) : ' '))
    .join('\n');
}

/** A month for the year calendar. Unmarked days share one text per column, to need fewer views. */
export function MiniatureGrid({ marks }: { marks: readonly DayMark[] }): ReactNode {
  const weeks = splitIntoWeeks(marks);
  return (
    <View style={styles.grid} aria-hidden>
      {weeks.map((week, row) => (
        <Bands
          key={row}
          marks={week.marks}
          size="miniature"
          getPosition={(run) => getPosition(week, row, run)}
        />
      ))}
      {COLUMNS.map((column) => (
        <Text
          key={column}
          variant="miniature"
          allowFontScaling={false}
          isCentered
          style={styles.column}
        >
          {joinPlainNumerals(weeks, column)}
        </Text>
      ))}
      {weeks.flatMap((week, row) =>
        week.marks.map((mark, start) => {
          if (!needsOwnCell(mark)) return null;
          const position = getPosition(week, row, { start, end: start + 1 });
          return (
            <DayCell
              key={mark.day.date}
              mark={mark}
              size="miniature"
              style={{ position: 'absolute', height: ROW_HEIGHT, ...position }}
            />
          );
        }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  column: { flex: 1, lineHeight: ROW_HEIGHT },
});
