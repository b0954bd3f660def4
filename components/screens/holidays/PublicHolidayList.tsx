import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayShape } from '@/components/calendar/DayShape';
import { useFileExport } from '@/components/exchange/useFileExport';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { Hint } from '@/components/ui/Hint';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getProfileHolidays } from '@/lib/account/profileHolidays';
import { getDayOfMonth, type IsoDate } from '@/lib/calendar/dates';
import type { Holiday } from '@/lib/calendar/holidays';
import type { StateCode } from '@/lib/calendar/states';
import { createHolidayEvent } from '@/lib/exchange/calendarEvents';
import { getHolidayName } from '@/lib/i18n/describeDay';
import { SPACE } from '@/lib/theme/tokens';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

function HolidayMark({ date }: { date: IsoDate }): ReactNode {
  return (
    <View style={styles.mark} aria-hidden>
      <DayShape kind="holiday" size="grid" />
      <Text variant="smallStrong" color="onHoliday" allowFontScaling={false}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

export function PublicHolidayList({ state, year }: { state: StateCode; year: number }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { calendar, profile } = useAccount();
  const { exportEvents } = useFileExport();
  const holidays = getProfileHolidays(profile, state, year);
  const isOnWorkday = ({ date }: Holiday): boolean => calendar.getDay(date).isScheduled;

  function exportHolidays(): void {
    exportEvents(
      `${t('export.fileNames.holidays')}-${state}-${year}`,
      holidays.map((holiday) => createHolidayEvent(locale, holiday)),
    );
  }

  return (
    <Column>
      <Hint>
        {t('holidays.workdayCount', {
          count: holidays.filter(isOnWorkday).length,
          total: holidays.length,
        })}
      </Hint>
      <ListGroup>
        {holidays.map((holiday) => (
          <ListRow
            key={holiday.name}
            accessible
            leading={<HolidayMark date={holiday.date} />}
            title={getHolidayName(locale, holiday)}
            subtitle={locale.formatWeekdayDayMonth(holiday.date)}
            trailing={isOnWorkday(holiday) && <Chip label={t('holidays.workday')} isHighlighted />}
          />
        ))}
      </ListGroup>
      <Banner text={t('holidays.localNote')} />
      <Button
        label={t('export.addToCalendar')}
        icon="share"
        variant="secondary"
        onPress={exportHolidays}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  mark: { width: SPACE.xxxl, alignItems: 'center', justifyContent: 'center' },
});
