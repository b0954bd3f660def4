import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import type { ScreenProps } from '@/components/navigation/routes';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import type { DayMark } from '@/lib/account/dayMarks';
import { getMonthRange, hasOverlap } from '@/lib/calendar/dateRange';
import { getSchoolHolidays } from '@/lib/calendar/schoolHolidays';
import { getDayName } from '@/lib/i18n/describeDay';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function MonthScreen({ route }: ScreenProps<'Month'>): ReactNode {
  const locale = useLocale();
  const { t, formatRange, formatWeekdayDayMonth } = locale;
  const navigation = useNavigation();
  const { calendar, entries, schoolState } = useAccount();
  const [date, setDate] = useState(route.params.date);
  const month = getMonthRange(date);

  function openDay({ entry, day }: DayMark): void {
    navigation.navigate('LeaveEntry', entry ? { entryId: entry.id } : { date: day.date });
  }

  return (
    <Screen title={t('calendar.monthTitle')}>
      <Card isDense>
        <MonthCalendar
          date={date}
          onChangeDate={setDate}
          onPressDay={openDay}
          suggestedDates={route.params.suggestedDates}
        />
      </Card>
      <Hint>{t('calendar.monthHint')}</Hint>
      <ListGroup>
        {entries
          .filter((entry) => hasOverlap(entry, month))
          .map((entry) => (
            <ListRow
              key={entry.id}
              icon="sun"
              title={entry.note || t(`entry.statuses.${entry.status}`)}
              subtitle={formatRange(entry)}
              onPress={() => navigation.navigate('LeaveEntry', { entryId: entry.id })}
            />
          ))}
        {calendar.getDays(month).map((day) => {
          const name = getDayName(locale, day);
          return (
            name && (
              <ListRow
                key={day.date}
                icon="star"
                title={name}
                subtitle={formatWeekdayDayMonth(day.date)}
              />
            )
          );
        })}
        {getSchoolHolidays(schoolState, month).map((period) => (
          <ListRow
            key={period.from}
            icon="book-open"
            title={t(`school.kinds.${period.kind}`)}
            subtitle={formatRange(period)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
