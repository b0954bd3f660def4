import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { IsoDate } from '@/lib/calendar/dates';
import { useLocale } from '@/providers/LanguageProvider';

import type { Field } from './useField';

type Props<Value> = TextFieldProps & { field: Field<Value> };

/** A `TextField` bound to a `Field`. */
export function FieldInput<Value>({ field, ...props }: Props<Value>): ReactNode {
  return (
    <TextField value={field.text} onChangeText={field.setText} error={field.error} {...props} />
  );
}

export function NumberInput<Value>(props: Props<Value>): ReactNode {
  return <FieldInput inputMode="decimal" autoCorrect={false} autoComplete="off" {...props} />;
}

/** Echoes a valid date in words, with its weekday. */
export function DateInput({
  hint,
  isNarrow,
  ...props
}: Props<IsoDate> & { isNarrow?: boolean }): ReactNode {
  const { t, formatFullDate, formatShortDate } = useLocale();
  const formatEcho = isNarrow ? formatShortDate : formatFullDate;
  const { value } = props.field;
  return (
    <NumberInput
      placeholder={t('input.datePlaceholder')}
      hint={value ? formatEcho(value) : hint}
      {...props}
    />
  );
}
