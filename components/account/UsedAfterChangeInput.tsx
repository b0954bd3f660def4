import type { ReactNode } from 'react';

import { NumberInput } from '@/components/forms/FieldInput';
import { useDaysField } from '@/components/forms/typedFields';
import type { Field } from '@/components/forms/useField';
import { useLocale } from '@/providers/LanguageProvider';

export interface UsedAfterChangeField extends Field<number> {
  usedBefore: number;
}

export function useUsedAfterChangeField(
  initialValue: number | null,
  usedBefore: number,
): UsedAfterChangeField {
  return {
    ...useDaysField(initialValue, { isRequired: true, limits: { min: 0, max: usedBefore } }),
    usedBefore,
  };
}

/** Splits the undated days at a change of the working week, where their value differs. */
export function UsedAfterChangeInput({ field }: { field: UsedAfterChangeField }): ReactNode {
  const { t } = useLocale();
  return (
    <NumberInput
      label={t('figures.usedAfterChange')}
      hint={t('figures.usedAfterChangeHint', { days: field.usedBefore })}
      field={field}
    />
  );
}
