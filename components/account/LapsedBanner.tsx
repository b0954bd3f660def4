import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { NO_DEADLINE } from '@/lib/account/leaveYear';
import type { IsoDate } from '@/lib/calendar/dates';
import { useLocale } from '@/providers/LanguageProvider';

import { useDeadlineChange } from './useDeadlineChange';

interface Props {
  year: number;
  days: number;
  deadline: IsoDate;
}

export function LapsedBanner({ year, days, deadline }: Props): ReactNode {
  const { t } = useLocale();
  const changeDeadline = useDeadlineChange();
  return (
    <Banner
      title={t('alerts.lapsedTitle', { count: days, deadline })}
      text={t('alerts.employerWarning')}
      actions={[{ label: t('alerts.keepDays'), onPress: () => changeDeadline(year, NO_DEADLINE) }]}
    />
  );
}
