import type { ReactNode } from 'react';

import { useFileExport } from '@/components/exchange/useFileExport';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { Hint } from '@/components/ui/Hint';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getHolidays, type Holiday } from '@/lib/calendar/holidays';
import type { StateCode } from '@/lib/calendar/states';
import { createHolidayEvent } from '@/lib/exchange/calendarEvents';
import { getHolidayName } from '@/lib/i18n/describeDay';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function PublicHolidayList({ state, year }: { state: StateCode; year: number }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { calendar, profile } = useAccount();
  const { exportEvents } = useFileExport();
  const holidays = getHolidays(state, year, profile.localHolidays);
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
