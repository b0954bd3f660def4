import type { ReactNode } from 'react';

import { Checkbox } from '@/components/ui/Checkbox';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Segmented } from '@/components/ui/Segmented';
import { PLAN_STYLES } from '@/lib/planner/planStyles';
import type { Wish } from '@/lib/planner/wishes';
import { useLocale } from '@/providers/LanguageProvider';

import { PlannerOptions } from './PlannerOptions';
import type { PlannerForm } from './usePlannerForm';

export function PlanOptions({
  form,
  wishes,
}: {
  form: PlannerForm;
  wishes: readonly Wish[];
}): ReactNode {
  const { t } = useLocale();
  const { choices, updateChoices } = form;
  return (
    <>
      <Segmented
        label={t('planner.style')}
        hint={t(`planner.styleHints.${choices.style}`)}
        isGrid
        options={PLAN_STYLES.map((value) => ({ value, label: t(`planner.styles.${value}`) }))}
        value={choices.style}
        onChange={(style) => updateChoices({ style })}
      />
      <PlannerOptions form={form}>
        {wishes.length > 0 && (
          <FieldFrame label={t('planner.wishesTitle')}>
            {wishes.map(({ name, isEnabled, minDays }) => (
              <Checkbox
                key={name}
                label={t(`planner.wishes.${name}`)}
                hint={t(`planner.wishHints.${name}`, { minDays })}
                isChecked={isEnabled}
                onChange={(isChecked) => updateChoices({ [name]: isChecked })}
              />
            ))}
          </FieldFrame>
        )}
      </PlannerOptions>
    </>
  );
}
