import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BreakTimeline } from '@/components/calendar/BreakTimeline';
import { useHeroStyles } from '@/components/ui/Hero';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { getYearRange, listYears } from '@/lib/calendar/dateRange';
import { getYear } from '@/lib/calendar/dates';
import { useRecord } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/TodayProvider';

import { ComparisonTable } from './ComparisonTable';
import { useScenarioBreaks } from './useScenarioBreaks';

/** Requires two saved scenarios and starts with the two newest. */
export function ScenarioComparisonScreen(): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const scenarios = useRecord('scenarios');
  const [firstIndex, setFirstIndex] = useState(1);
  const [secondIndex, setSecondIndex] = useState(0);
  const options = scenarios.map(({ name }, value) => ({ value, label: name }));
  const first = {
    label: scenarios[firstIndex].name,
    breaks: useScenarioBreaks(scenarios[firstIndex]),
  };
  const second = {
    label: scenarios[secondIndex].name,
    breaks: useScenarioBreaks(scenarios[secondIndex]),
  };

  const leaveDates = [...first.breaks, ...second.breaks].flatMap((item) => item.leaveDates).sort();
  const range = {
    from: getYearRange(getYear(leaveDates.at(0) ?? today)).from,
    to: getYearRange(getYear(leaveDates.at(-1) ?? today)).to,
  };

  return (
    <Screen title={t('scenarios.comparison')}>
      <View style={useHeroStyles().card}>
        <Text variant="small" color="onHeroMuted">
          {listYears(range).join(' / ')}
        </Text>
        <BreakTimeline
          range={range}
          tracks={[
            { ...first, color: 'sun' },
            { ...second, color: 'onHero' },
          ]}
        />
      </View>
      {scenarios.length > 2 && (
        <>
          <Select
            label={t('scenarios.first')}
            options={options}
            value={firstIndex}
            onChange={setFirstIndex}
          />
          <Select
            label={t('scenarios.second')}
            options={options}
            value={secondIndex}
            onChange={setSecondIndex}
          />
        </>
      )}
      <ComparisonTable columns={[first, second]} />
      {[...first.breaks, ...second.breaks].some((item) => item.includesBookedLeave) && (
        <Hint>{t('planner.includesBooked')}</Hint>
      )}
    </Screen>
  );
}
