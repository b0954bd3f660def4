import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useFeatureGate } from '@/components/premium/useFeatureGate';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { sumBreaks } from '@/lib/planner/breaks';
import type { Scenario } from '@/lib/planner/scenario';
import { useRecord } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { useScenarioBreaks } from './useScenarioBreaks';

function ScenarioRow({ scenario }: { scenario: Scenario }): ReactNode {
  const { t, formatChange } = useLocale();
  const navigation = useNavigation();
  const breaks = useScenarioBreaks(scenario);
  const { cost, daysOff, longestBreak } = sumBreaks(breaks);
  return (
    <ListRow
      title={scenario.name}
      subtitle={t('scenarios.summary', { count: breaks.length, longestBreak })}
      trailing={<Chip label={formatChange(cost, daysOff)} isHighlighted />}
      onPress={() => navigation.navigate('Scenario', { id: scenario.id })}
    />
  );
}

export function ScenariosScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const scenarios = useRecord('scenarios');
  const { isLocked, openDestination } = useFeatureGate('scenarios');

  return (
    <ListScreen
      title={t('scenarios.title')}
      items={scenarios}
      getKey={({ id }) => id}
      renderItem={(scenario) => <ScenarioRow scenario={scenario} />}
      after={scenarios.length === 1 && <Hint>{t('scenarios.needsSecond')}</Hint>}
      footer={
        scenarios.length > 1 && (
          <Button
            label={t('scenarios.compare')}
            icon={isLocked ? 'lock' : 'columns'}
            onPress={() => openDestination({ name: 'ScenarioComparison' })}
          />
        )
      }
    >
      {scenarios.length === 0 && (
        <EmptyState icon="layers" title={t('scenarios.emptyTitle')} text={t('scenarios.emptyText')}>
          <Button label={t('scenarios.openPlanner')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </ListScreen>
  );
}
