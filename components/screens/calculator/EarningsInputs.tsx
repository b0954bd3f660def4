import { useState, type ReactNode } from 'react';

import { NumberInput } from '@/components/forms/FieldInput';
import { useMoneyField } from '@/components/forms/typedFields';
import type { Field } from '@/components/forms/useField';
import { Segmented } from '@/components/ui/Segmented';
import { EARNINGS_CENT_LIMITS, MONTHLY_SALARY_CENT_LIMITS } from '@/lib/law/limits';
import type { Earnings } from '@/lib/law/pay';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { WeekInput } from './WeekInput';

const BASES = ['earningsCents', 'monthlySalaryCents'] as const;
type Basis = (typeof BASES)[number];

interface EarningsFields {
  basis: Basis;
  setBasis: (basis: Basis) => void;
  amount: Field<number>;
  setDaysPerWeek: (daysPerWeek: number) => void;
  inputs: Earnings & { daysPerWeek: number };
  isValid: boolean;
}

export function useEarningsFields(): EarningsFields {
  const [daysPerWeek, setDaysPerWeek] = useState(useAccount().terms.workdays.length);
  const [basis, setBasis] = useState<Basis>('earningsCents');
  const isMonthly = basis === 'monthlySalaryCents';
  const amount = useMoneyField(isMonthly ? MONTHLY_SALARY_CENT_LIMITS : EARNINGS_CENT_LIMITS);
  const cents = amount.value ?? 0;
  const earnings = isMonthly ? { monthlySalaryCents: cents } : { earningsCents: cents };
  return {
    basis,
    setBasis,
    amount,
    setDaysPerWeek,
    inputs: { ...earnings, daysPerWeek },
    isValid: amount.isValid,
  };
}

export function EarningsInputs({ fields }: { fields: EarningsFields }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Segmented
        label={t('calculators.basis')}
        isGrid
        options={BASES.map((value) => ({ value, label: t(`calculators.bases.${value}`) }))}
        value={fields.basis}
        onChange={fields.setBasis}
      />
      <NumberInput
        label={t(`inputs.${fields.basis}`)}
        hint={t('calculators.overtimeHint')}
        placeholder="€"
        field={fields.amount}
      />
      <WeekInput
        label={t('inputs.daysPerWeek')}
        value={fields.inputs.daysPerWeek}
        onChange={fields.setDaysPerWeek}
      />
    </>
  );
}
