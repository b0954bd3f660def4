import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { LIVE_REGION, useAnnouncement } from '@/components/ui/useAnnouncement';
import { listDayMarks } from '@/lib/account/dayMarks';
import type { LeaveEntry } from '@/lib/account/leaveEntry';
import { getMonthRange } from '@/lib/calendar/dateRange';
import { addMonths, type IsoDate } from '@/lib/calendar/dates';
import { SUPPORTED_RANGE } from '@/lib/calendar/supportedYears';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import type { DayInteraction } from './DayStrip';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { SchoolDataHint } from './SchoolDataHint';

interface Props extends DayInteraction {
  /** Any date of the month to show. */
  date: IsoDate;
  onChangeDate: (date: IsoDate) => void;

  /** Replaces the account's entries, to preview a draft. */
  entries?: readonly LeaveEntry[];
  suggestedDates?: readonly IsoDate[];
}

/** A marked month with paging and a legend. */
export function MonthCalendar({
  date,
  onChangeDate,
  entries,
  suggestedDates,
  ...interaction
}: Props): ReactNode {
  const { t, formatMonthYear } = useLocale();
  const source = useAccount();
  const month = getMonthRange(date);
  useAnnouncement(formatMonthYear(date));
  const marks = listDayMarks(
    { ...source, entries: entries ?? source.entries },
    month,
    suggestedDates,
  );

  return (
    <Column gap="sm">
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          isDisabled={month.from <= SUPPORTED_RANGE.from}
          onPress={() => onChangeDate(addMonths(month.from, -1))}
        />
        <Text variant="heading" aria-live={LIVE_REGION} isCentered style={styles.title}>
          {formatMonthYear(date)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          isDisabled={month.to >= SUPPORTED_RANGE.to}
          onPress={() => onChangeDate(addMonths(month.from, 1))}
        />
      </Row>
      <MonthGrid marks={marks} {...interaction} />
      <Legend hasSuggestions={suggestedDates !== undefined} />
      <SchoolDataHint state={source.schoolState} lastDate={month.to} />
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
