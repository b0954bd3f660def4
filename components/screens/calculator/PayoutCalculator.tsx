import { useMemo, useState, type ReactNode } from 'react';

import { NumberInput } from '@/components/forms/FieldInput';
import { useDaysField } from '@/components/forms/typedFields';
import { areValid, type Field } from '@/components/forms/useField';
import { Banner } from '@/components/ui/Banner';
import { Checkbox } from '@/components/ui/Checkbox';
import { getPayoutDays } from '@/lib/account/payoutDays';
import { calculatePayout } from '@/lib/law/pay';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { CalculatorLayout } from './CalculatorLayout';
import { EarningsInputs, useEarningsFields } from './EarningsInputs';

/** Days that count towards the payout only if the user includes them. */
interface OptionalDays {
  accountDays: number;
  isIncluded: boolean;
  setIsIncluded: (isIncluded: boolean) => void;
  field: Field<number>;
  value: number | undefined;
  isValid: boolean;
}

function useOptionalDays(accountDays: number): OptionalDays {
  const [isIncluded, setIsIncluded] = useState(false);
  const field = useDaysField(accountDays || null);
  const value = isIncluded ? (field.value ?? undefined) : undefined;
  return {
    accountDays,
    isIncluded,
    setIsIncluded,
    field,
    value,
    isValid: !isIncluded || field.isValid,
  };
}

function OptionalDaysInput({
  name,
  days,
}: {
  name: 'plannedDays' | 'lapsedDays';
  days: OptionalDays;
}): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Checkbox
        label={t(`calculators.payout.${name}`)}
        hint={t('calculators.payout.inAccount', { days: days.accountDays })}
        isChecked={days.isIncluded}
        onChange={days.setIsIncluded}
      />
      {days.isIncluded && <NumberInput label={t(`inputs.${name}`)} field={days.field} />}
    </>
  );
}

export function PayoutCalculator(): ReactNode {
  const { t } = useLocale();
  const { account, today } = useAccount();
  const offered = useMemo(() => getPayoutDays(account, today), [account, today]);
  const earnings = useEarningsFields();
  const days = useDaysField(offered.remainingDays, { isRequired: true });
  const planned = useOptionalDays(offered.plannedDays);
  const lapsed = useOptionalDays(offered.lapsedDays);
  const inputs = {
    ...earnings.inputs,
    days: days.value ?? 0,
    plannedDays: planned.value,
    lapsedDays: lapsed.value,
  };
  const result = areValid(earnings, days, planned, lapsed) ? calculatePayout(inputs) : null;

  return (
    <CalculatorLayout
      kind="payout"
      inputs={inputs}
      result={result}
      detail={result && t('calculators.dailyRate', { rate: result.dailyRateCents })}
    >
      <EarningsInputs fields={earnings} />
      <NumberInput
        label={t('calculators.payout.unusedDays')}
        hint={t('calculators.payout.inAccount', { days: offered.remainingDays })}
        field={days}
      />
      <OptionalDaysInput name="plannedDays" days={planned} />
      <OptionalDaysInput name="lapsedDays" days={lapsed} />
      <Banner text={t('calculators.earningsHints')} />
    </CalculatorLayout>
  );
}
