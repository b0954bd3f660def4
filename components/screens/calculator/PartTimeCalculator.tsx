import { useState, type ReactNode } from 'react';

import { DateInput, NumberInput } from '@/components/forms/FieldInput';
import { useDateField, useDaysField } from '@/components/forms/typedFields';
import { areValid } from '@/components/forms/useField';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListGroup } from '@/components/ui/ListGroup';
import { TextField } from '@/components/ui/TextField';
import { getConversionDefaults } from '@/lib/account/calculatorDefaults';
import { DAY_LIMITS } from '@/lib/law/limits';
import { convertDays } from '@/lib/law/partTime';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

import { CalculatorLayout } from './CalculatorLayout';
import { WeekInput } from './WeekInput';

export function PartTimeCalculator(): ReactNode {
  const { t, formatNumber } = useLocale();
  const { profile, today } = useAccount();
  const defaults = getConversionDefaults(profile, today);
  const days = useDaysField(defaults.days, { isRequired: true });
  const [oldDaysPerWeek, setOldDaysPerWeek] = useState(defaults.oldDaysPerWeek);
  const [newDaysPerWeek, setNewDaysPerWeek] = useState(defaults.newDaysPerWeek);
  const limits = { ...DAY_LIMITS, max: days.value ?? DAY_LIMITS.max };
  const earnedBefore = useDaysField(null, { limits });
  const takenBefore = useDaysField(null, { limits });
  const changeDate = useDateField(null);

  const hasChangeDate = changeDate.value !== null;
  const split = hasChangeDate
    ? { changeDate: changeDate.value, takenBefore: takenBefore.value ?? 0 }
    : { earnedBefore: earnedBefore.value ?? 0 };
  const inputs = { days: days.value ?? 0, oldDaysPerWeek, newDaysPerWeek, ...split };
  const result = areValid(days, changeDate, hasChangeDate ? takenBefore : earnedBefore)
    ? convertDays(inputs)
    : null;

  return (
    <CalculatorLayout
      kind="parttime"
      inputs={inputs}
      result={result}
      detail={t('calculators.parttime.detail', { oldDaysPerWeek, newDaysPerWeek })}
    >
      <NumberInput
        label={t('inputs.days')}
        hint={t(
          hasChangeDate ? 'calculators.parttime.annualHint' : 'calculators.parttime.daysHint',
        )}
        field={days}
      />
      <WeekInput
        label={t('inputs.oldDaysPerWeek')}
        value={oldDaysPerWeek}
        onChange={setOldDaysPerWeek}
      />
      <WeekInput
        label={t('inputs.newDaysPerWeek')}
        value={newDaysPerWeek}
        onChange={setNewDaysPerWeek}
      />
      {hasChangeDate ? (
        <TextField
          label={t('inputs.earnedBefore')}
          hint={t('calculators.parttime.earnedComputed')}
          value={result ? formatNumber(result.earnedBefore) : ''}
          readOnly
        />
      ) : (
        <NumberInput
          label={t('inputs.earnedBefore')}
          hint={t('calculators.parttime.earnedHint')}
          placeholder="0"
          field={earnedBefore}
        />
      )}
      <ListGroup>
        <Disclosure
          title={t('calculators.parttime.duringYear')}
          summary={t('calculators.parttime.duringYearSummary')}
          hasError={!changeDate.isValid || (hasChangeDate && !takenBefore.isValid)}
        >
          <DateInput label={t('inputs.changeDate')} field={changeDate} />
          {hasChangeDate && (
            <NumberInput label={t('inputs.takenBefore')} placeholder="0" field={takenBefore} />
          )}
        </Disclosure>
      </ListGroup>
    </CalculatorLayout>
  );
}
