import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isMarkedKind, listDayMarks } from '@/lib/account/dayMarks';
import { getMonthRange, listMonths, type DateRange } from '@/lib/calendar/dateRange';
import { addDays, type IsoDate } from '@/lib/calendar/dates';
import { describeDay } from '@/lib/i18n/describeDay';
import { RADIUS } from '@/lib/theme/tokens';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { MiniatureGrid } from './MiniatureGrid';

interface MonthProps {
  month: DateRange;
  suggestedDates?: readonly IsoDate[];
}

/** The `firstDate` of each `MiniatureMonths` row that is needed to show `range`. */
export function listMonthRowStarts(range: DateRange): IsoDate[] {
  return listMonths(range)
    .filter((_, index) => index % 2 === 0)
    .map((month) => month.from);
}

function MiniatureMonth({ month, suggestedDates }: MonthProps): ReactNode {
  const locale = useLocale();
  const navigation = useNavigation();
  const marks = listDayMarks(useAccount(), month, suggestedDates);
  const title = locale.formatMonthYear(month.from);
  const markedDays = marks.filter(({ kind }) => isMarkedKind(kind));

  return (
    <Touchable
      aria-label={[title, ...markedDays.map((mark) => describeDay(locale, mark))].join('. ')}
      onPress={() => navigation.navigate('Month', { date: month.from, suggestedDates })}
      style={styles.slot}
    >
      <Card isDense style={styles.card} aria-hidden>
        <Text variant="smallStrong" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <MiniatureGrid marks={marks} />
      </Card>
    </Touchable>
  );
}

interface Props extends Pick<MonthProps, 'suggestedDates'> {
  firstDate: IsoDate;
  /** The second month is omitted if it starts after this date. */
  lastDate: IsoDate;
}

/** Two months side by side: one row of a year calendar. */
export const MiniatureMonths = memo(function MiniatureMonths({
  firstDate,
  lastDate,
  suggestedDates,
}: Props): ReactNode {
  const first = getMonthRange(firstDate);
  const second = getMonthRange(addDays(first.to, 1));
  return (
    <Row gap="md" align="stretch">
      <MiniatureMonth month={first} suggestedDates={suggestedDates} />
      {second.from <= lastDate ? (
        <MiniatureMonth month={second} suggestedDates={suggestedDates} />
      ) : (
        <View style={styles.slot} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  slot: { flex: 1, borderRadius: RADIUS.lg },
  card: { flex: 1 },
});
