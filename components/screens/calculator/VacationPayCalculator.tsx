import type { ReactNode } from 'react';

import { NumberInput } from '@/components/forms/FieldInput';
import { useDaysField } from '@/components/forms/typedFields';
import { areValid } from '@/components/forms/useField';
import { Banner } from '@/components/ui/Banner';
import { VACATION_PAY_DAY_LIMITS } from '@/lib/law/limits';
import { calculateVacationPay } from '@/lib/law/pay';
import { useLocale } from '@/providers/LanguageProvider';

import { CalculatorLayout } from './CalculatorLayout';
import { EarningsInputs, useEarningsFields } from './EarningsInputs';

export function VacationPayCalculator(): ReactNode {
  const { t } = useLocale();
  const earnings = useEarningsFields();
  const days = useDaysField(earnings.inputs.daysPerWeek, {
    isRequired: true,
    limits: VACATION_PAY_DAY_LIMITS,
  });
  const inputs = { ...earnings.inputs, days: days.value ?? 0 };
  const result = areValid(earnings, days) ? calculateVacationPay(inputs) : null;

  return (
    <CalculatorLayout
      kind="pay"
      inputs={inputs}
      result={result}
      detail={result && t('calculators.dailyRate', { rate: result.dailyRateCents })}
    >
      <EarningsInputs fields={earnings} />
      <NumberInput label={t('inputs.days')} field={days} />
      <Banner text={t('calculators.earningsHints')} />
    </CalculatorLayout>
  );
}
