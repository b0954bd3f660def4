import { useMemo, useState, type ReactNode } from 'react';

import { DateInput, NumberInput } from '@/components/forms/FieldInput';
import { useDateField, usePrefilledDaysField } from '@/components/forms/typedFields';
import { areValid, type Field } from '@/components/forms/useField';
import { Banner } from '@/components/ui/Banner';
import { Checkbox } from '@/components/ui/Checkbox';
import { updateProfile } from '@/lib/account/account';
import { getPayoutDays } from '@/lib/account/payoutDays';
import type { IsoDate } from '@/lib/calendar/dates';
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
  const field = usePrefilledDaysField(accountDays);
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
  date,
}: {
  name: 'plannedDays' | 'lapsedDays';
  days: OptionalDays;
  date: IsoDate;
}): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Checkbox
        label={t(`calculators.payout.${name}`)}
        hint={t('calculators.payout.inAccount', { days: days.accountDays, date })}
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
  const endDate = useDateField(account.profile.endDate, {
    startDate: account.profile.startDate,
    needsSupportedYear: true,
  });
  const offered = useMemo(
    () => getPayoutDays(updateProfile(account, { endDate: endDate.value }), today),
    [account, endDate.value, today],
  );
  const earnings = useEarningsFields();
  const days = usePrefilledDaysField(offered.remainingDays);
  const planned = useOptionalDays(offered.plannedDays);
  const lapsed = useOptionalDays(offered.lapsedDays);
  const inputs = {
    ...earnings.inputs,
    days: days.value ?? 0,
    plannedDays: planned.value,
    lapsedDays: lapsed.value,
  };
  const result = areValid(earnings, endDate, days, planned, lapsed)
    ? calculatePayout(inputs)
    : null;

  return (
    <CalculatorLayout
      kind="payout"
      inputs={inputs}
      result={result}
      detail={result && t('calculators.dailyRate', { rate: result.dailyRateCents })}
    >
      <EarningsInputs fields={earnings} />
      <DateInput
        label={t('inputs.endDate')}
        hint={t('calculators.payout.endDateHint')}
        field={endDate}
      />
      <NumberInput
        label={t('calculators.payout.unusedDays')}
        hint={t('calculators.payout.inAccount', {
          days: offered.remainingDays,
          date: offered.date,
        })}
        field={days}
      />
      <OptionalDaysInput name="plannedDays" days={planned} date={offered.date} />
      <OptionalDaysInput name="lapsedDays" days={lapsed} date={offered.date} />
      <Banner text={t('calculators.earningsHints')} />
    </CalculatorLayout>
  );
}
