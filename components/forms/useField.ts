import { useState } from 'react';

import type { Parsed, ParseProblem } from '@/lib/i18n/parse';
import { useLocale } from '@/providers/LanguageProvider';

export interface Field<Value> {
  text: string;
  setText: (text: string) => void;
  setValue: (value: Value | null) => void;
  /** Null if the text is empty or invalid. */
  value: Value | null;
  error: string | undefined;
  problem: ParseProblem | undefined;
  isValid: boolean;
  isDirty: boolean;
}

export interface FieldRules<Value> {
  isRequired?: boolean;
  /** Returns an error message for a value that parses but is not acceptable. */
  validateValue?: (value: Value) => string | undefined;
}

interface FieldCodec<Value> {
  parseText: (text: string) => Parsed<Value>;
  formatValue: (value: Value) => string;
}

/** Holds the text as typed and derives its value and error on each render. */
export function useField<Value>(
  initialValue: Value | null,
  codec: FieldCodec<Value>,
  rules: FieldRules<Value>,
): Field<Value> {
  const { t } = useLocale();
  const formatText = (value: Value | null): string =>
    value === null ? '' : codec.formatValue(value);
  const [initialText] = useState(() => formatText(initialValue));
  const [text, setText] = useState(initialText);

  function findError(parsed: Parsed<Value>): string | undefined {
    if ('problem' in parsed) return t(`input.${parsed.problem}`);
    if (parsed.value === null) return rules.isRequired ? t('input.required') : undefined;
    return rules.validateValue?.(parsed.value);
  }

  const parsed = codec.parseText(text);
  const error = findError(parsed);
  const isDirty = text !== initialText;
  return {
    text,
    setText,
    setValue: (value) => setText(formatText(value)),
    value: 'value' in parsed && !error ? parsed.value : null,
    // A required field that starts empty is invalid but not yet the user's mistake.
    error: text === '' && !isDirty ? undefined : error,
    problem: 'problem' in parsed ? parsed.problem : undefined,
    isValid: !error,
    isDirty,
  };
}

export function areValid(...fields: { isValid: boolean }[]): boolean {
  return fields.every((field) => field.isValid);
}

export function hasEdits(...fields: { isDirty: boolean }[]): boolean {
  return fields.some((field) => field.isDirty);
}
