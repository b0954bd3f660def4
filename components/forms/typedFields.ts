import { useState } from 'react';

import { getYear, type IsoDate } from '@/lib/calendar/dates';
import { isSupportedYear } from '@/lib/calendar/supportedYears';
import { formatNumericDate } from '@/lib/i18n/formatter';
import { parseDate, parseDays, parseMoney } from '@/lib/i18n/parse';
import { DAY_LIMITS, isWithinLimits, type Limits } from '@/lib/law/limits';
import { useLocale } from '@/providers/LanguageProvider';
import { useToday } from '@/providers/TodayProvider';

import { useField, type Field, type FieldRules } from './useField';

interface DaysRules extends FieldRules<number> {
  limits?: Limits;
}

interface DateRules extends FieldRules<IsoDate> {
  /** The start of the period that this field ends. */
  startDate?: IsoDate | null;
  needsSupportedYear?: boolean;
}

export function useDaysField(
  initialValue: number | null,
  { limits = DAY_LIMITS, ...rules }: DaysRules = {},
): Field<number> {
  const { t, formatPlainNumber } = useLocale();
  const validateValue = (days: number): string | undefined =>
    isWithinLimits(days, limits)
      ? rules.validateValue?.(days)
      : t('input.daysOutOfRange', { ...limits });
  return useField(
    initialValue,
    { parseText: parseDays, formatValue: formatPlainNumber },
    { ...rules, validateValue },
  );
}

/** A required day count that follows `defaultDays` for as long as it holds that default. */
export function usePrefilledDaysField(defaultDays: number, rules: DaysRules = {}): Field<number> {
  const field = useDaysField(defaultDays, { isRequired: true, ...rules });
  const [previousDefault, setPreviousDefault] = useState(defaultDays);
  if (previousDefault !== defaultDays) {
    setPreviousDefault(defaultDays);
    if (field.value === previousDefault) field.setValue(defaultDays);
  }
  return field;
}

/** A required amount in cents that starts empty. */
export function useMoneyField(limits: Limits): Field<number> {
  const { t, formatMoney } = useLocale();
  const validateValue = (cents: number): string | undefined =>
    isWithinLimits(cents, limits) ? undefined : t('input.moneyOutOfRange', { ...limits });
  return useField(
    null,
    { parseText: parseMoney, formatValue: formatMoney },
    { isRequired: true, validateValue },
  );
}

export function useDateField(
  initialValue: IsoDate | null,
  { startDate, needsSupportedYear, ...rules }: DateRules = {},
): Field<IsoDate> {
  const { t } = useLocale();
  const today = useToday();
  // Only leave dates lie near enough to a known date for their year to be inferred.
  const referenceDate = needsSupportedYear ? (startDate ?? today) : null;

  function validateValue(date: IsoDate): string | undefined {
    if (needsSupportedYear && !isSupportedYear(getYear(date))) return t('input.unsupportedYear');
    if (startDate && date < startDate) return t('input.endBeforeStart');
    return rules.validateValue?.(date);
  }

  return useField(
    initialValue,
    { parseText: (text) => parseDate(text, referenceDate), formatValue: formatNumericDate },
    { ...rules, validateValue },
  );
}

/** Free text, trimmed. An overlong text is an error, so that pasted text is never cut silently. */
export function useTextField(
  initialValue: string,
  { maxLength, isRequired }: { maxLength: number; isRequired?: boolean },
): Field<string> {
  const { t } = useLocale();
  const validateValue = ({ length }: string): string | undefined =>
    length > maxLength ? t('input.tooLong', { maxLength, length }) : undefined;
  return useField(
    initialValue,
    { parseText: (text) => ({ value: text.trim() || null }), formatValue: String },
    { isRequired, validateValue },
  );
}
