import { useState, type ReactNode } from 'react';

import { Legend } from '@/components/calendar/Legend';
import { listMonthRowStarts, MiniatureMonths } from '@/components/calendar/MiniatureMonths';
import { SchoolDataHint } from '@/components/calendar/SchoolDataHint';
import { YearSwitcher } from '@/components/calendar/YearSwitcher';
import type { ScreenProps } from '@/components/navigation/routes';
import { ListScreen } from '@/components/ui/ListScreen';
import { getYearRange } from '@/lib/calendar/dateRange';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

export function YearCalendarScreen({ route }: ScreenProps<'YearCalendar'>): ReactNode {
  const { t } = useLocale();
  const { schoolState } = useAccount();
  const [year, setYear] = useState(route.params.year);
  const range = getYearRange(year);

  return (
    <ListScreen
      title={t('calendar.yearTitle', { year })}
      actions={<YearSwitcher year={year} onChange={setYear} />}
      layout="cards"
      items={listMonthRowStarts(range)}
      getKey={(_, index) => String(index)}
      renderItem={(firstDate) => <MiniatureMonths firstDate={firstDate} lastDate={range.to} />}
      initialItemCount={4}
    >
      <Legend />
      <SchoolDataHint state={schoolState} lastDate={range.to} />
    </ListScreen>
  );
}
