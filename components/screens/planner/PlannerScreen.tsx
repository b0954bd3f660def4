import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { PlannerPreset, ScreenProps } from '@/components/navigation/routes';
import { useToday } from '@/providers/TodayProvider';

import { BridgeSearch } from './BridgeSearch';
import { usePlannerForm } from './usePlannerForm';
import { YearPlanner } from './YearPlanner';

function Planner({ preset }: { preset: PlannerPreset | undefined }): ReactNode {
  const navigation = useNavigation();
  const form = usePlannerForm(preset, () =>
    navigation.dispatch(CommonActions.setParams({ preset: undefined })),
  );
  return form.choices.mode === 'year' ? <YearPlanner form={form} /> : <BridgeSearch form={form} />;
}

export function PlannerScreen({ route }: ScreenProps<'Planner'>): ReactNode {
  const today = useToday();
  const requested = route.params?.preset;
  const preset = requested?.range.from === today ? requested : undefined;
  // The key resets the range and the budget for a new day or a new preset.
  return <Planner key={JSON.stringify([today, preset])} preset={preset} />;
}
