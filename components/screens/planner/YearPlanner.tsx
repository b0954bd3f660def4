import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { BreakTimeline } from '@/components/calendar/BreakTimeline';
import { Legend } from '@/components/calendar/Legend';
import { listMonthRowStarts, MiniatureMonths } from '@/components/calendar/MiniatureMonths';
import { TradeHero } from '@/components/calendar/TradeHero';
import { useOpenOverview } from '@/components/navigation/useOpenOverview';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Row } from '@/components/ui/Row';
import { Segmented } from '@/components/ui/Segmented';
import { getYear, type IsoDate } from '@/lib/calendar/dates';
import { sumBreaks, type Break } from '@/lib/planner/breaks';
import { getAvailableBudget } from '@/lib/planner/planBudget';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';

import { BudgetInput } from './BudgetInput';
import { PlanBreakCard } from './PlanBreakCard';
import { PlannerLayout } from './PlannerLayout';
import { PlanNotes } from './PlanNotes';
import { PlanOptions } from './PlanOptions';
import { useBreakCommands } from './useBreakCommands';
import { useBudgetField } from './useBudgetField';
import type { PlannerForm } from './usePlannerForm';
import { MAX_PLAN_MONTHS, useYearPlan } from './useYearPlan';

const VIEWS = ['breaks', 'calendar'] as const;

export function YearPlanner({ form }: { form: PlannerForm }): ReactNode {
  const { t } = useLocale();
  const openOverview = useOpenOverview();
  const { ledger } = useAccount();
  const { scope, preset } = form;
  const balance = scope ? getAvailableBudget(ledger, scope) : 0;
  const availableDays = preset ? Math.min(Math.ceil(preset.days), balance) : balance;
  const budgetField = useBudgetField(availableDays);
  const budget = budgetField.budget ?? 0;
  const planState = useYearPlan(form, budgetField.budget);
  const { plan } = planState;
  const deferredPlan = useDeferredValue(plan, null);
  const { bookBreaks, saveAsScenario, areScenariosLocked } = useBreakCommands();
  const [view, setView] = useState<(typeof VIEWS)[number]>('breaks');
  const breaks = plan?.breaks ?? [];
  const hasBreaks = breaks.length > 0;
  const leaveDates = useMemo(() => plan?.breaks.flatMap((item) => item.leaveDates), [plan]);

  const bookPlan = useAction(async () => {
    if (!hasBreaks) return;
    await bookBreaks(breaks);
    openOverview(getYear(breaks[0].leaveDates[0]));
  });

  function renderItem(item: Break | IsoDate): ReactElement {
    if (typeof item !== 'string') return <PlanBreakCard item={item} planState={planState} />;
    return (
      <MiniatureMonths firstDate={item} lastDate={scope?.to ?? item} suggestedDates={leaveDates} />
    );
  }

  return (
    <PlannerLayout<Break | IsoDate>
      form={form}
      items={scope && hasBreaks && view === 'calendar' ? listMonthRowStarts(scope) : breaks}
      getKey={(_, index) => `${view}-${index}`}
      renderItem={renderItem}
      after={hasBreaks && <Legend hasSuggestions />}
      footer={
        hasBreaks && (
          <Row wraps>
            <Button label={t('planner.bookAll')} isCompact onPress={bookPlan} fills />
            <Button
              label={t('scenarios.save')}
              icon={areScenariosLocked ? 'lock' : undefined}
              variant="secondary"
              isCompact
              onPress={() => saveAsScenario(breaks, budget)}
              fills
            />
          </Row>
        )
      }
    >
      <TradeHero label={t('planner.yourPlan')} trade={sumBreaks(breaks)}>
        {scope && <BreakTimeline range={scope} tracks={[{ color: 'sun', breaks }]} />}
      </TradeHero>
      <BudgetInput
        label={t('planner.planBudget')}
        budgetField={budgetField}
        isLimited={availableDays > budgetField.limit}
      />
      <PlanOptions form={form} wishes={plan?.wishes ?? []} />
      {planState.isRangeTooLong && (
        <ErrorText>{t('planner.rangeTooLong', { months: MAX_PLAN_MONTHS })}</ErrorText>
      )}
      {deferredPlan && <PlanNotes plan={deferredPlan} />}
      {hasBreaks && (
        <Segmented
          label={t('planner.yourPlan')}
          isLabelHidden
          isGrid
          options={VIEWS.map((value) => ({ value, label: t(`planner.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </PlannerLayout>
  );
}
