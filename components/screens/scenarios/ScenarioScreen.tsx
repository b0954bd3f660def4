import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useEntryCommands } from '@/components/account/useEntryCommands';
import { useOverdraftWarning } from '@/components/account/useOverdraftWarning';
import { BreakCard } from '@/components/calendar/BreakCard';
import { Legend } from '@/components/calendar/Legend';
import { TradeHero } from '@/components/calendar/TradeHero';
import type { ScreenProps } from '@/components/navigation/routes';
import { useOpenOverview } from '@/components/navigation/useOpenOverview';
import { useFeatureGate } from '@/components/premium/useFeatureGate';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { containsRange } from '@/lib/calendar/dateRange';
import { getYear } from '@/lib/calendar/dates';
import { getBreakKey, sumBreaks } from '@/lib/planner/breaks';
import { copyScenarioEntries, type Scenario } from '@/lib/planner/scenario';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useAction } from '@/providers/useAction';
import { useRecordList } from '@/providers/useRecordList';

import { useScenarioBreaks } from './useScenarioBreaks';

export function ScenarioScreen({ route }: ScreenProps<'Scenario'>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openOverview = useOpenOverview();
  const { entries } = useAccount();
  const { createId } = useServices();
  const { items, deleteItem } = useRecordList('scenarios');
  const { bookEntries, listBookingProblems } = useEntryCommands();
  const getOverdraftWarning = useOverdraftWarning();
  const { isLocked } = useFeatureGate('scenarios');
  const scenario = items.find(({ id }) => id === route.params.id);
  const breaks = useScenarioBreaks(scenario);

  const deleteScenario = useAction(async (item: Scenario) => {
    await deleteItem(item, t('scenarios.deleted'));
    navigation.goBack();
  });
  const bookScenario = useAction(async (item: Scenario) => {
    await bookEntries(copyScenarioEntries(item, createId));
    openOverview(getYear(item.entries[0].from));
  });
  if (!scenario) return null;

  const problems = listBookingProblems(scenario.entries);
  const isBooked = scenario.entries.every((planned) =>
    entries.some((entry) => containsRange(entry, planned)),
  );
  const warning = problems.length === 0 ? getOverdraftWarning(scenario.entries) : '';
  return (
    <ListScreen
      title={t('scenarios.one')}
      actions={
        <>
          <IconButton
            icon="edit-2"
            label={t('scenarios.rename')}
            onPress={() => navigation.navigate('ScenarioName', { scenario })}
          />
          <IconButton
            icon="trash-2"
            color="danger"
            label={t('common.delete')}
            onPress={() => deleteScenario(scenario)}
          />
        </>
      }
      layout="cards"
      items={breaks}
      getKey={getBreakKey}
      renderItem={(item) => <BreakCard item={item} />}
      initialItemCount={3}
      after={<Legend hasSuggestions />}
      footer={
        <Button
          label={t('planner.bookAll')}
          icon={isLocked ? 'lock' : undefined}
          isDisabled={problems.length > 0}
          onPress={() => (isLocked ? navigation.navigate('Paywall', {}) : bookScenario(scenario))}
        />
      }
    >
      <TradeHero label={scenario.name} trade={sumBreaks(breaks)} />
      {isBooked && <Banner tone="success" text={t('scenarios.isBooked')} />}
      {!isBooked && problems.length > 0 && (
        <Banner tone="warning" title={t('scenarios.cannotBook')} text={problems.join('\n')} />
      )}
      {warning !== '' && <Banner tone="warning" text={warning} />}
    </ListScreen>
  );
}
