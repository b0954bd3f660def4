import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DayMark } from '@/lib/account/dayMarks';
import { containsDate, type DateRange } from '@/lib/calendar/dateRange';

import { Bands } from './Bands';
import { DayCell } from './DayCell';
import { DAY_METRICS, getColumnPosition } from './dayMetrics';

export interface DayInteraction {
  onPressDay?: (mark: DayMark) => void;
  selection?: DateRange | null;
}

interface Props extends DayInteraction {
  marks: readonly DayMark[];
  size: 'grid' | 'ribbon';
  columnCount: number;
  /** The column of the first mark. */
  startColumn?: number;
}

/** One row of labelled day cells over their bands. */
export const DayStrip = memo(function DayStrip({
  marks,
  size,
  columnCount,
  startColumn = 0,
  onPressDay,
  selection,
}: Props): ReactNode {
  const { left, width } = getColumnPosition(
    { start: startColumn, end: startColumn + marks.length },
    columnCount,
  );
  return (
    <View style={{ flexDirection: 'row', height: DAY_METRICS[size].row, marginLeft: left, width }}>
      <Bands
        marks={marks}
        size={size}
        selection={selection}
        getPosition={(run) => getColumnPosition(run, marks.length)}
      />
      {marks.map((mark, index) => (
        <DayCell
          key={index}
          mark={mark}
          size={size}
          isSelected={Boolean(selection && containsDate(selection, mark.day.date))}
          onPress={onPressDay}
        />
      ))}
    </View>
  );
}, isEqual);
