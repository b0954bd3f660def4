import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ComponentProps, type ReactNode } from 'react';

import { useFeatureGate } from '@/components/premium/useFeatureGate';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListScreen } from '@/components/ui/ListScreen';
import { Segmented } from '@/components/ui/Segmented';
import { PLANNER_MODES } from '@/lib/planner/plannerChoices';
import { useRecord } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';

import type { PlannerForm } from './usePlannerForm';

function ScenariosButton(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isLocked, openDestination } = useFeatureGate('scenarios');
  // Saved scenarios stay readable after a refund.
  const hasScenarios = useRecord('scenarios').length > 0;
  return (
    <Button
      label={t('scenarios.title')}
      icon={isLocked && !hasScenarios ? 'lock' : 'layers'}
      variant="plain"
      isCompact
      onPress={() =>
        hasScenarios ? navigation.navigate('Scenarios') : openDestination({ name: 'Scenarios' })
      }
    />
  );
}

type Props<Item> = Omit<ComponentProps<typeof ListScreen<Item>>, 'title'> & { form: PlannerForm };

/** The frame that both modes share: the title, the way to the scenarios and the mode switch. */
export function PlannerLayout<Item>({ form, children, ...listProps }: Props<Item>): ReactNode {
  const { t } = useLocale();
  const { preset } = form;
  // The inputs and the headline figure update first; the cards follow at low priority.
  const items = useDeferredValue(listProps.items, []);
  return (
    <ListScreen
      {...listProps}
      items={items}
      title={t('tabs.Planner')}
      isRoot
      actions={<ScenariosButton />}
      layout="cards"
      initialItemCount={2}
    >
      <Segmented
        label={t('tabs.Planner')}
        isLabelHidden
        isGrid
        options={PLANNER_MODES.map((value) => ({ value, label: t(`planner.modes.${value}`) }))}
        value={form.choices.mode}
        onChange={(mode) => form.updateChoices({ mode })}
      />
      {preset && (
        <Banner
          text={t('planner.preset', { days: preset.days, deadline: preset.range.to })}
          actions={[{ label: t('planner.clearPreset'), onPress: form.clearPreset }]}
        />
      )}
      {children}
    </ListScreen>
  );
}
