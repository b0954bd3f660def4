import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { Hint } from '@/components/ui/Hint';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getYearRange } from '@/lib/calendar/dateRange';
import { getLastKnownSchoolDate, getSchoolHolidays } from '@/lib/calendar/schoolHolidays';
import type { StateCode } from '@/lib/calendar/states';
import { useLocale } from '@/providers/LanguageProvider';

export function SchoolHolidayList({ state, year }: { state: StateCode; year: number }): ReactNode {
  const { t, formatRange } = useLocale();
  const range = getYearRange(year);
  const date = getLastKnownSchoolDate(state);
  return (
    <Column>
      <ListGroup>
        {getSchoolHolidays(state, range).map((period) => (
          <ListRow
            key={period.from}
            accessible
            title={t(`school.kinds.${period.kind}`)}
            subtitle={formatRange(period)}
          />
        ))}
      </ListGroup>
      {range.to > date ? (
        <Banner tone="warning" text={t('school.notKnown', { date })} />
      ) : (
        <Hint>{t('school.knownUntil', { date })}</Hint>
      )}
      <Hint>{t('school.credit')}</Hint>
    </Column>
  );
}
