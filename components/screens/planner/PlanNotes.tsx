import type { ReactNode } from 'react';

import { useOverdraftWarning } from '@/components/account/useOverdraftWarning';
import { Banner } from '@/components/ui/Banner';
import { countChargedDaysByYear } from '@/lib/account/entryCost';
import { getYear } from '@/lib/calendar/dates';
import { describeYearCosts } from '@/lib/i18n/describeYearCosts';
import { sumDays } from '@/lib/law/rounding';
import { sumBreaks } from '@/lib/planner/breaks';
import { listMissedDeadlines } from '@/lib/planner/planDeadlines';
import type { PlanStyle } from '@/lib/planner/planStyles';
import type { SearchScope } from '@/lib/planner/timeline';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { NoResults } from './NoResults';
import { useBreakCommands } from './useBreakCommands';
import type { YearPlanState } from './useYearPlan';

interface Props {
  plan: NonNullable<YearPlanState['plan']>;
  scope: SearchScope;
  budget: number;
  style: PlanStyle;
}

/** Explains an empty plan, leftover days, dropped wishes, deadlines and each year's share. */
export function PlanNotes({ plan, scope, budget, style }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { calendar } = useAccount();
  const { createEntries } = useBreakCommands();
  const getOverdraftWarning = useOverdraftWarning();
  const { breaks, deadlines, droppedWishes } = plan;
  if (breaks.length === 0)
    return (
      <NoResults
        scope={scope}
        fallbackText={t(budget === 0 ? 'planner.noBudget' : 'planner.emptyPlan')}
      />
    );

  const entries = createEntries(breaks);
  const leftoverDays = sumDays([budget, -sumBreaks(breaks).cost]);
  const missedDeadlines = listMissedDeadlines(calendar, breaks, deadlines);
  const metDeadlines = missedDeadlines.length === 0 ? deadlines : [];

  const warnings = [
    ...missedDeadlines.map(({ days, deadline }) =>
      t('planner.deadlineMissed', { count: days, deadline }),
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
    getYear(scope.from) !== getYear(scope.to) &&
      describeYearCosts(locale, countChargedDaysByYear(calendar, entries)),
  ].filter(Boolean);

  return (
    <>
      {warnings.length > 0 && <Banner tone="warning" text={warnings.join('\n')} isAnnounced />}
      {notes.length > 0 && <Banner text={notes.join('\n')} />}
    </>
  );
}
