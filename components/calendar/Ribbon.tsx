import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useColumnWidth } from '@/components/ui/useColumnWidth';
import { listDayMarks } from '@/lib/account/dayMarks';
import { addDays } from '@/lib/calendar/dates';
import type { Break } from '@/lib/planner/breaks';
import { SPACE } from '@/lib/theme/tokens';
import { useAccount } from '@/providers/AccountProvider';

import { DayStrip } from './DayStrip';

const MIN_CELL_WIDTH = 28;
const MIN_COLUMN_COUNT = 7;

/** A break as one band inside a card, wrapped over as many rows as it needs. */
export const Ribbon = memo(function Ribbon({ item }: { item: Break }): ReactNode {
  const source = useAccount();
  const maxColumnCount = Math.floor((useColumnWidth() - 2 * SPACE.lg) / MIN_CELL_WIDTH);
  const rowCount = Math.ceil(item.daysOff / maxColumnCount);

  // The workdays on both sides are shown only if they need no extra row.
  const margin = item.daysOff + 2 <= rowCount * maxColumnCount ? 1 : 0;
  const marks = listDayMarks(
    source,
    { from: addDays(item.from, -margin), to: addDays(item.to, margin) },
    item.leaveDates,
  );
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(marks.length / rowCount));

  return (
    <View>
      {Array.from({ length: rowCount }, (_, row) => (
        <DayStrip
          key={row}
          marks={marks.slice(row * columnCount, (row + 1) * columnCount)}
          size="ribbon"
          columnCount={columnCount}
        />
      ))}
    </View>
  );
});
