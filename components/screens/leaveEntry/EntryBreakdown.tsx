import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { summarizeEntry } from '@/lib/account/entrySummary';
import type { LeaveEntry } from '@/lib/account/leaveEntry';
import { getDayName } from '@/lib/i18n/describeDay';
import { describeYearCosts } from '@/lib/i18n/describeYearCosts';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

/** Names the days that cost less than 1, and the share of each year. */
export function EntryBreakdown({ entry }: { entry: LeaveEntry }): ReactNode {
  const locale = useLocale();
  const { t, formatDayMonth } = locale;
  const { reducedDays, sickDays, daysOutsideEmployment, costsByYear } = summarizeEntry(
    useAccount().calendar,
    entry,
  );

  const joinNames = (cost: number): string =>
    reducedDays
      .filter((day) => day.cost === cost)
      .map((day) => `${getDayName(locale, day)} (${formatDayMonth(day.date)})`)
      .join(', ');
  const freeNames = joinNames(0);
  const halfNames = joinNames(0.5);

  const lines = [
    freeNames && t('entry.notCounted', { names: freeNames }),
    halfNames && t('entry.countedHalf', { names: halfNames }),
    sickDays > 0 && t('entry.sickDays', { days: sickDays }),
    daysOutsideEmployment > 0 && t('entry.outsideEmployment', { days: daysOutsideEmployment }),
    costsByYear.length > 1 && describeYearCosts(locale, costsByYear),
  ].filter(Boolean);
  return lines.length > 0 && <Banner text={lines.join('\n')} />;
}
