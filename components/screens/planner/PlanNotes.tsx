import { memo, type ReactNode } from 'react';

import { useOverdraftWarning } from '@/components/account/useOverdraftWarning';
import { Banner } from '@/components/ui/Banner';
import { countChargedDaysByYear } from '@/lib/account/entryCost';
import { containsRange, hasOverlap } from '@/lib/calendar/dateRange';
import { getYear } from '@/lib/calendar/dates';
import { describeYearCosts } from '@/lib/i18n/describeYearCosts';
import { sumDays } from '@/lib/law/rounding';
import { sumBreaks } from '@/lib/planner/breaks';
import { listMissedDeadlines, sumDaysDueBy } from '@/lib/planner/planDeadlines';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { NoResults } from './NoResults';
import { useBreakCommands } from './useBreakCommands';
import type { YearPlanState } from './useYearPlan';

/** Explains an empty plan, leftover days, dropped wishes, deadlines and each year's share. */
export const PlanNotes = memo(function PlanNotes({
  plan,
}: {
  plan: NonNullable<YearPlanState['plan']>;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { calendar } = useAccount();
  const { createEntries } = useBreakCommands();
  const getOverdraftWarning = useOverdraftWarning();
  const { breaks, droppedWishes, request } = plan;
  const { budget, style, kept = [], deadlines = [] } = request;
  if (breaks.length === 0)
    return (
      <NoResults
        scope={request}
        fallbackText={t(budget === 0 ? 'planner.noBudget' : 'planner.emptyPlan')}
      />
    );

  const entries = createEntries(breaks);
  const leftoverDays = sumDays([budget, -sumBreaks(breaks).cost]);
  const missedDeadlines = listMissedDeadlines(calendar, breaks, deadlines);
  const droppedKeptRanges = kept.filter(
    (range) =>
      !breaks.some((item) => containsRange(item, range)) &&
      !request.booked?.some((entry) => hasOverlap(entry, range)),
  );
  const metDeadlines = missedDeadlines.length === 0 ? deadlines : [];

  const warnings = [
    ...missedDeadlines.map(({ days, deadline }) =>
      t(
        sumDaysDueBy(deadlines, deadline) > budget
          ? 'planner.deadlineBeyondBudget'
          : 'planner.deadlineMissed',
        { days, deadline },
      ),
    ),
    ...droppedKeptRanges.map((range) =>
      t('planner.keptDropped', { range: locale.formatRange(range) }),
    ),
    ...droppedWishes.map((name) => t(`planner.droppedWishes.${name}`)),
    getOverdraftWarning(entries),
  ].filter(Boolean);
  const notes = [
    ...metDeadlines.map(({ days, deadline }) =>
      t('planner.deadlineMet', { count: days, deadline }),
    ),
    leftoverDays > 0 &&
      `${t('planner.leftover', { count: leftoverDays })} ${t(`planner.leftoverReasons.${style}`)}`,
    getYear(request.from) !== getYear(request.to) &&
      describeYearCosts(locale, countChargedDaysByYear(calendar, entries)),
  ].filter(Boolean);

  return (
    <>
      {warnings.length > 0 && <Banner tone="warning" text={warnings.join('\n')} isAnnounced />}
      {notes.length > 0 && <Banner text={notes.join('\n')} />}
    </>
  );
});
