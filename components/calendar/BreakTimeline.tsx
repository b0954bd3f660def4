import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import {
  getMonthRange,
  intersectRanges,
  listMonths,
  type DateRange,
} from '@/lib/calendar/dateRange';
import { countDaysBetween, getMonth } from '@/lib/calendar/dates';
import type { ColorName } from '@/lib/theme/palettes';
import { SPACE } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';
import { createThemedStyles, useColors } from '@/providers/ThemeProvider';

interface Props {
  range: DateRange;
  tracks: readonly { color: ColorName; breaks: readonly DateRange[]; label?: string }[];
}

const MAX_MONTH_LABELS = 18;

/**
 * Breaks as bars over the months of `range`, on the hero colour. Lists beside it give the dates.
 */
export function BreakTimeline({ range, tracks }: Props): ReactNode {
  const { names } = useLocale();
  const styles = useStyles();
  const colors = useColors();
  const months = listMonths(range);
  const axis = { from: months[0].from, to: getMonthRange(range.to).to };
  const percentPerDay = 100 / (countDaysBetween(axis.from, axis.to) + 1);
  const labelInterval = Math.ceil(months.length / MAX_MONTH_LABELS);
  const labelLength = months.length <= 6 ? 3 : 1;
  const getBarGeometry = ({ from, to }: DateRange): ViewStyle => ({
    left: `${countDaysBetween(axis.from, from) * percentPerDay}%`,
    width: `${(countDaysBetween(from, to) + 1) * percentPerDay}%`,
  });

  return (
    <View style={styles.timeline} aria-hidden>
      {tracks.map(({ color, breaks, label }) => (
        <View key={color}>
          {label ? (
            <Text variant="smallStrong" color={color}>
              {label}
            </Text>
          ) : null}
          <View style={styles.track}>
            <View style={styles.axis} />
            {breaks
              .flatMap((item) => intersectRanges(item, axis) ?? [])
              .map((bar) => (
                <View
                  key={bar.from}
                  style={[styles.bar, { backgroundColor: colors[color], ...getBarGeometry(bar) }]}
                />
              ))}
          </View>
        </View>
      ))}
      <View style={styles.months}>
        {months
          .filter((_, index) => index % labelInterval === 0)
          .map(({ from }) => (
            <Text
              key={from}
              variant="caption"
              color="onHeroMuted"
              allowFontScaling={false}
              isCentered={labelInterval === 1}
              style={styles.month}
            >
              {names.months[getMonth(from) - 1].slice(0, labelLength)}
            </Text>
          ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { gap: SPACE.xs, marginTop: SPACE.sm },
  track: { height: 20, justifyContent: 'center' },
  axis: { height: 1, backgroundColor: colors.onHeroMuted },
  bar: { position: 'absolute', height: '100%', minWidth: 3, borderRadius: 3 },
  months: { flexDirection: 'row' },
  month: { flex: 1 },
}));
