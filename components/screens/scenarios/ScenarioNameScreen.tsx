import { useState, type ReactNode } from 'react';

import { TradeHero } from '@/components/calendar/TradeHero';
import { FieldInput } from '@/components/forms/FieldInput';
import { FormScreen } from '@/components/forms/FormScreen';
import { useTextField } from '@/components/forms/typedFields';
import type { ScreenProps } from '@/components/navigation/routes';
import { sumBreaks } from '@/lib/planner/breaks';
import { MAX_SCENARIO_NAME_LENGTH } from '@/lib/planner/scenario';
import { useLocale } from '@/providers/LanguageProvider';
import { useToastActions } from '@/providers/ToastProvider';
import { useRecordList } from '@/providers/useRecordList';

import { useScenarioBreaks } from './useScenarioBreaks';

/** Names a new scenario or renames a saved one. */
export function ScenarioNameScreen({ route }: ScreenProps<'ScenarioName'>): ReactNode {
  const { scenario } = route.params;
  const { t } = useLocale();
  const { items, saveItem } = useRecordList('scenarios');
  const { showToast } = useToastActions();
  const [isNew] = useState(() => !items.some(({ id }) => id === scenario.id));
  const initialName = isNew
    ? t('scenarios.defaultName', { number: items.length + 1 })
    : scenario.name;
  const nameField = useTextField(initialName, {
    maxLength: MAX_SCENARIO_NAME_LENGTH,
    isRequired: true,
  });
  const breaks = useScenarioBreaks(scenario);
  const validName = nameField.value;

  async function saveScenario(name: string): Promise<void> {
    await saveItem({ ...scenario, name });
    showToast({ text: t('scenarios.saved') });
  }

  return (
    <FormScreen
      title={t(isNew ? 'scenarios.save' : 'scenarios.rename')}
      isDirty={nameField.isDirty}
      onSave={validName ? () => saveScenario(validName) : null}
    >
      <FieldInput label={t('scenarios.name')} field={nameField} selectTextOnFocus />
      <TradeHero label={t('scenarios.one')} trade={sumBreaks(breaks)} />
    </FormScreen>
  );
}
