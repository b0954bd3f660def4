import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MarkedDayKind } from '@/lib/account/dayMarks';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { DAY_METRICS, type DaySize } from './dayMetrics';

interface Props {
  kind: MarkedDayKind;
  isHalf?: boolean;
  size: DaySize;
}

/** The mark behind a day's numeral. Kinds differ in shape as well as in colour. */
export function DayShape({ kind, isHalf, size }: Props): ReactNode {
  const styles = useStyles();
  const { shape, ring } = DAY_METRICS[size];
  const isSquare = kind === 'holiday' || kind === 'sick';
  const side = isSquare ? shape * 0.82 : shape;
  const geometry = {
    width: side,
    height: side,
    borderWidth: ring,
    borderRadius: isSquare ? 2 * ring : side / 2,
  };
  if (!isHalf || isSquare) return <View style={[styles.centered, styles[kind], geometry]} />;

  // A solid half disc would hide half of the numeral, so a taken half day is a thick half ring.
  const takenHalf = kind === 'taken' && [styles.hollow, { borderWidth: 3 * ring }];
  return (
    <View style={[styles.centered, { width: side }]}>
      <View style={styles.leftHalf}>
        <View style={[styles[kind], geometry, takenHalf]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { position: 'absolute' },
  leftHalf: { width: '50%', overflow: 'hidden' },
  hollow: { backgroundColor: 'transparent' },
  holiday: {
    borderColor: colors.holiday,
    backgroundColor: colors.holiday,
    transform: [{ rotate: '45deg' }],
  },
  planned: { borderColor: colors.plannedRing, backgroundColor: colors.planned },
  suggested: { borderColor: colors.plannedRing, borderStyle: 'dashed' },
  taken: { borderColor: colors.taken, backgroundColor: colors.taken },
  sick: { borderColor: colors.text },
}));
