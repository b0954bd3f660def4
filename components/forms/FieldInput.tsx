import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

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

/** The decimal pad of an iPhone with German settings has no point key. */
const IOS_DATE_KEYBOARD = {
  inputMode: undefined,
  keyboardType: 'numbers-and-punctuation',
} as const;

/** Echoes a valid date in words, with its weekday. */
export function DateInput({
  hint,
  isNarrow,
  ...props
}: Props<IsoDate> & { isNarrow?: boolean }): ReactNode {
  const { t, formatFullDate, formatShortDate } = useLocale();
  const formatEcho = isNarrow ? formatShortDate : formatFullDate;
  const { value, error, problem } = props.field;
  const [isFocused, setIsFocused] = useState(false);
  // Every date is incomplete while it is being typed, so that message is only a hint until blur.
  const isBeingTyped = isFocused && (problem === 'notADate' || problem === 'missingYear');
  const emptyHint = isBeingTyped ? error : hint;
  return (
    <NumberInput
      placeholder={t('input.datePlaceholder')}
      hint={value ? formatEcho(value) : emptyHint}
      error={isBeingTyped ? undefined : error}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...(Platform.OS === 'ios' && IOS_DATE_KEYBOARD)}
      {...props}
    />
  );
}
