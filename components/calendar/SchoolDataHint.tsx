import type { ReactNode } from 'react';

import { Hint } from '@/components/ui/Hint';
import type { IsoDate } from '@/lib/calendar/dates';
import { getLastKnownSchoolDate } from '@/lib/calendar/schoolHolidays';
import type { StateCode } from '@/lib/calendar/states';
import { useLocale } from '@/providers/LanguageProvider';

/** Says that school holidays are not known if `lastDate` lies beyond the data for `state`. */
export function SchoolDataHint({
  state,
  lastDate,
}: {
  state: StateCode;
  lastDate: IsoDate;
}): ReactNode {
  const { t } = useLocale();
  const date = getLastKnownSchoolDate(state);
  return lastDate > date && <Hint>{t('school.notKnown', { date })}</Hint>;
}
