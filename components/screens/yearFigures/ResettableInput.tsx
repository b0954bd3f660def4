import type { ReactNode } from 'react';

import { NumberInput } from '@/components/forms/FieldInput';
import type { Field } from '@/components/forms/useField';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/providers/LanguageProvider';

interface Props {
  label: string;
  hint?: string;
  /** The value that applies while the field is empty. */
  defaultDays: number;
  field: Field<number>;
}

export function ResettableInput({ defaultDays, ...props }: Props): ReactNode {
  const { t, formatNumber } = useLocale();
  const { field, label } = props;
  return (
    <NumberInput
      {...props}
      placeholder={formatNumber(defaultDays)}
      trailing={
        field.text !== '' && (
          <IconButton
            icon="rotate-ccw"
            label={t('figures.reset', { name: label })}
            onPress={() => field.setValue(null)}
          />
        )
      }
    />
  );
}
