import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { DayMark } from '@/lib/account/dayMarks';
import { containsDate, type DateRange } from '@/lib/calendar/dateRange';
import { findRuns, type Run } from '@/lib/calendar/runs';

import { DAY_METRICS, type DaySize } from './dayMetrics';
import { SCHOOL_BAR_HEIGHT, useMarkStyles } from './useMarkStyles';

interface Props {
  /** The days of one row. */
  marks: readonly DayMark[];
  size: DaySize;
  selection?: DateRange | null;
  /** The `left`, `width` and optional `top` of a run of `marks` within the parent view. */
  getPosition: (run: Run) => ViewStyle;
}

/** Joins consecutive days off into a band, left open where it continues, and draws school bars. */
export function Bands({ marks, size, selection, getPosition }: Props): ReactNode {
  const markStyles = useMarkStyles();
  const sizeStyles = SIZE_STYLES[size];
  const [selectedRun] = findRuns(
    marks.map(({ day }) => Boolean(selection && containsDate(selection, day.date))),
  );

  return (
    <>
      {findRuns(marks.map((mark) => mark.isOff)).map((run, index) => (
        <View
          key={index}
          style={[
            markStyles.band,
            sizeStyles.band,
            marks[run.start].isPreviousOff && styles.openStart,
            marks[run.end - 1].isNextOff && styles.openEnd,
            getPosition(run),
          ]}
        />
      ))}
      {findRuns(marks.map((mark) => mark.isSchoolHoliday)).map((run, index) => (
        <View key={index} style={[markStyles.schoolBar, sizeStyles.schoolBar, getPosition(run)]} />
      ))}
      {selectedRun && (
        <View
          style={[
            markStyles.selection,
            sizeStyles.band,
            marks[selectedRun.start].day.date !== selection?.from && styles.openStart,
            marks[selectedRun.end - 1].day.date !== selection?.to && styles.openEnd,
            getPosition(selectedRun),
          ]}
        />
      )}
    </>
  );
}

const SIZE_STYLES = Object.fromEntries(
  Object.entries(DAY_METRICS).map(([size, { row, band }]) => [
    size,
    StyleSheet.create({
      band: {
        position: 'absolute',
        marginTop: (row - band) / 2,
        height: band,
        borderRadius: band / 3,
      },
      schoolBar: { position: 'absolute', marginTop: row - SCHOOL_BAR_HEIGHT },
    }),
  ]),
);

const styles = StyleSheet.create({
  openStart: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
