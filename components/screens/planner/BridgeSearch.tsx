import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { Legend } from '@/components/calendar/Legend';
import { TradeHero } from '@/components/calendar/TradeHero';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Heading } from '@/components/ui/Heading';
import type { ListScreenHandle } from '@/components/ui/ListScreen';
import { getBreakKey, type Break } from '@/lib/planner/breaks';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';

import { BridgeCard } from './BridgeCard';
import { BudgetInput } from './BudgetInput';
import { NoResults } from './NoResults';
import { PlannerLayout } from './PlannerLayout';
import { PlannerOptions } from './PlannerOptions';
import { useBreakCommands } from './useBreakCommands';
import { useBridgeRows, type BridgeRow } from './useBridgeRows';
import { useBudgetField } from './useBudgetField';
import type { PlannerForm } from './usePlannerForm';

export function BridgeSearch({ form }: { form: PlannerForm }): ReactNode {
  const { t } = useLocale();
  const { choices, updateChoices, scope } = form;
  const budgetField = useBudgetField(choices.bridgeBudget);
  const { budget } = budgetField;
  const { rows, pinRow, unpinRows } = useBridgeRows(scope, budget);
  const { bookBreaks, saveAsScenario, areScenariosLocked } = useBreakCommands();
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const listRef = useRef<ListScreenHandle>(null);

  const openRows = rows.filter((row) => !row.bookedBridge);
  const selected = openRows
    .flatMap((row) => row.bridges)
    .filter((bridge) => selectedKeys.includes(getBreakKey(bridge)));
  const firstPlainRow = rows.find((row) => !row.hasOccasion);

  const storeBudget = useEffectEvent((bridgeBudget: number | null) => {
    if (bridgeBudget && bridgeBudget !== choices.bridgeBudget) updateChoices({ bridgeBudget });
  });
  useEffect(() => storeBudget(budget), [budget]);

  const bookBridge = useAction(async (row: BridgeRow, bridge: Break) => {
    pinRow({ ...row, bookedBridge: bridge });
    await bookBreaks([bridge]);
  });

  function showResults(): void {
    unpinRows();
    if (budget !== null && scope) listRef.current?.scrollToItems();
  }

  return (
    <PlannerLayout
      form={form}
      ref={listRef}
      items={rows}
      getKey={({ key }) => key}
      renderItem={(row) => (
        <Column>
          {row === firstPlainRow && <Heading>{t('planner.plainBreaks')}</Heading>}
          <BridgeCard
            row={row}
            selectedKeys={selectedKeys}
            onChangeSelection={setSelectedKeys}
            onBook={bookBridge}
          />
        </Column>
      )}
      after={rows.length > 0 && <Legend hasSuggestions />}
      footer={
        selected.length > 0 && (
          <Button
            label={`${t('scenarios.save')} (${selected.length})`}
            icon={areScenariosLocked ? 'lock' : 'layers'}
            onPress={() => saveAsScenario(selected, budget ?? 0)}
          />
        )
      }
    >
      <TradeHero label={t('planner.bestBridge')} trade={openRows[0]?.bridges[0]} />
      <BudgetInput
        label={t('planner.bridgeBudget')}
        budgetField={budgetField}
        onFind={showResults}
      />
      <PlannerOptions form={form} />
      {scope && budget !== null && rows.length === 0 && (
        <NoResults scope={scope} fallbackText={t('planner.noBridges')} />
      )}
    </PlannerLayout>
  );
}
