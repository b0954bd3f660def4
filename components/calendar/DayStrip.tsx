import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';

import type { DayMark } from '@/lib/account/dayMarks';
import { containsDate, type DateRange } from '@/lib/calendar/dateRange';
import { findRuns, type Run } from '@/lib/calendar/runs';

import { DayCell } from './DayCell';
import { DAY_METRICS, type DaySize } from './dayMetrics';
import { useMarkStyles } from './useMarkStyles';

export interface DayInteraction {
  onPressDay?: (mark: DayMark) => void;
  selection?: DateRange | null;
}

interface Props extends DayInteraction {
  marks: readonly DayMark[];
  size: DaySize;
  columnCount: number;
  /** The column of the first mark. */
  startColumn?: number;
}

const toPercent = (fraction: number): DimensionValue => `${fraction * 100}%`;

/** One row of days. Consecutive days off join into a band, which stays open where it continues. */
export function DayStrip({
  marks,
  size,
  columnCount,
  startColumn = 0,
  onPressDay,
  selection,
}: Props): ReactNode {
  const selectedFlags = marks.map(({ day }) =>
    Boolean(selection && containsDate(selection, day.date)),
  );
  const markStyles = useMarkStyles();
  const { row, band } = DAY_METRICS[size];
  const bandGeometry = { top: (row - band) / 2, height: band, borderRadius: band / 3 };
  const stripGeometry = {
    height: row,
    width: toPercent(marks.length / columnCount),
    marginLeft: toPercent(startColumn / columnCount),
  };
  const getRunGeometry = ({ start, end }: Run): ViewStyle => ({
    left: toPercent(start / marks.length),
    width: toPercent((end - start) / marks.length),
  });

  return (
    <View style={[styles.strip, stripGeometry]}>
      {findRuns(marks.map((mark) => mark.isOff)).map((run) => (
        <View
          key={`band-${run.start}`}
          style={[
            markStyles.band,
            styles.band,
            { ...bandGeometry, ...getRunGeometry(run) },
            marks[run.start].isPreviousOff && OPEN_START,
            marks[run.end - 1].isNextOff && OPEN_END,
          ]}
        />
      ))}
      {findRuns(marks.map((mark) => mark.isSchoolHoliday)).map((run) => (
        <View
          key={`school-${run.start}`}
          style={[markStyles.schoolBar, styles.schoolBar, getRunGeometry(run)]}
        />
      ))}
      {findRuns(selectedFlags).map((run) => (
        <View
          key="selection"
          style={[
            markStyles.selection,
            styles.band,
            { ...bandGeometry, ...getRunGeometry(run) },
            marks[run.start].day.date !== selection?.from && OPEN_START,
            marks[run.end - 1].day.date !== selection?.to && OPEN_END,
          ]}
        />
      ))}
      {marks.map((mark, index) => (
        <DayCell
          key={mark.day.date}
          mark={mark}
          size={size}
          isSelected={selectedFlags[index]}
          onPress={onPressDay}
        />
      ))}
    </View>
  );
}

const OPEN_START: ViewStyle = {
  borderLeftWidth: 0,
  borderTopLeftRadius: 0,
  borderBottomLeftRadius: 0,
};
const OPEN_END: ViewStyle = {
  borderRightWidth: 0,
  borderTopRightRadius: 0,
  borderBottomRightRadius: 0,
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  band: { position: 'absolute' },
  schoolBar: { position: 'absolute', bottom: 0 },
});
