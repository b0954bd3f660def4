import type { Locale } from './i18n';
import {
  CALCULATION_INPUT_NAMES,
  hasMoneyOutput,
  type Calculation,
  type CalculationInputs,
} from '../law/calculationResult';
import type { LeaveClaim, Notice, Step } from '../law/derivation';

/** The statutory figure beside the contractual one. */
export function describeClaim({ t }: Locale, { value, statutory }: LeaveClaim): string {
  return value !== statutory
    ? t('calculators.aboveMinimum', { value, statutory })
    : t('profile.statutoryMinimum');
}

export function describeStep(
  { t }: Locale,
  { id, values }: Step,
): { formula: string; reason: string } {
  return { formula: t(`steps.${id}.formula`, values), reason: t(`steps.${id}.reason`, values) };
}

export function describeNotice({ t }: Locale, { id, values }: Notice): string {
  return t(`notices.${id}`, values);
}

export function describeOutput({ t, formatMoney }: Locale, { kind, output }: Calculation): string {
  return hasMoneyOutput(kind) ? formatMoney(output) : t('common.days', { count: output });
}

function formatInputValue(locale: Locale, name: string, value: number | string | boolean): string {
  if (typeof value === 'boolean') return locale.t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'string') return locale.formatDate(value);
  return name.endsWith('Cents') ? locale.formatMoney(value) : locale.formatNumber(value);
}

export function describeInputs(
  locale: Locale,
  inputs: CalculationInputs,
): { label: string; value: string }[] {
  return CALCULATION_INPUT_NAMES.flatMap((name) => {
    const value = inputs[name] ?? null;
    return value === null
      ? []
      : [{ label: locale.t(`inputs.${name}`), value: formatInputValue(locale, name, value) }];
  });
}
