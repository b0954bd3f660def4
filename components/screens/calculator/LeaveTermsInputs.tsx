import { useState, type ReactNode } from 'react';

import { NumberInput } from '@/components/forms/FieldInput';
import { useDaysField } from '@/components/forms/typedFields';
import type { Field } from '@/components/forms/useField';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListGroup } from '@/components/ui/ListGroup';
import { Select } from '@/components/ui/Select';
import { describeContractDays } from '@/lib/i18n/describeTerms';
import type { LeaveTerms } from '@/lib/law/annualLeave';
import { ADULT_AGE } from '@/lib/law/minimum';
import { useLocale } from '@/providers/LanguageProvider';

import { WeekInput } from './WeekInput';

const MINOR_AGES = [17, 16, 15] as const;
const PART_YEAR_MONTHS = [11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1];

type SpecialCases = Pick<LeaveTerms, 'contractDaysPerWeek' | 'ageOnNewYear' | 'disabilityMonths'>;

interface LeaveTermsFields {
  terms: LeaveTerms;
  contractDays: Field<number>;
  setDaysPerWeek: (daysPerWeek: number) => void;
  updateSpecialCases: (cases: SpecialCases) => void;
  isValid: boolean;
}

export function useLeaveTermsFields(defaults: LeaveTerms): LeaveTermsFields {
  const [daysPerWeek, setDaysPerWeek] = useState(defaults.daysPerWeek);
  const contractDays = useDaysField(defaults.contractDays ?? null);
  const age = defaults.ageOnNewYear ?? ADULT_AGE;
  // Undefined values do not apply and are not listed among the saved inputs.
  const [specialCases, setSpecialCases] = useState<SpecialCases>({
    ageOnNewYear: age < ADULT_AGE ? Math.max(age, Math.min(...MINOR_AGES)) : undefined,
    disabilityMonths: defaults.disabilityMonths || undefined,
  });
  return {
    terms: { daysPerWeek, contractDays: contractDays.value, ...specialCases },
    contractDays,
    setDaysPerWeek,
    updateSpecialCases: (cases) => setSpecialCases({ ...specialCases, ...cases }),
    isValid: contractDays.isValid,
  };
}

export function LeaveTermsInputs({ fields }: { fields: LeaveTermsFields }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { daysPerWeek, contractDaysPerWeek = daysPerWeek } = fields.terms;
  return (
    <>
      <WeekInput
        label={t('inputs.daysPerWeek')}
        value={daysPerWeek}
        onChange={fields.setDaysPerWeek}
      />
      <NumberInput
        label={t('inputs.contractDays')}
        hint={describeContractDays(locale, fields.contractDays.value, contractDaysPerWeek)}
        field={fields.contractDays}
      />
    </>
  );
}

export function SpecialCaseInputs({ fields }: { fields: LeaveTermsFields }): ReactNode {
  const { t } = useLocale();
  const { terms, updateSpecialCases } = fields;
  const weekOptions = [
    { value: undefined, label: t('calculators.ownWeek') },
    { value: 5, label: t('calculators.week', { daysPerWeek: 5 }) },
    { value: 6, label: t('calculators.sixDayWeek') },
  ];
  const ageOptions = [
    { value: undefined, label: t('calculators.ages.adult') },
    ...MINOR_AGES.map((value) => ({ value, label: t(`calculators.ages.${value}`) })),
  ];
  const disabilityOptions = [
    { value: undefined, label: t('common.no') },
    { value: 12, label: t('calculators.wholeYear') },
    ...PART_YEAR_MONTHS.map((count) => ({
      value: count,
      label: t('steps.fullMonths.formula', { count }),
    })),
  ];

  return (
    <ListGroup>
      <Disclosure
        title={t('calculators.specialCases')}
        summary={t('calculators.specialCasesSummary')}
        isInitiallyOpen={Boolean(terms.ageOnNewYear ?? terms.disabilityMonths)}
      >
        <Select
          label={t('calculators.contractWeek')}
          options={weekOptions}
          value={terms.contractDaysPerWeek}
          onChange={(contractDaysPerWeek) => updateSpecialCases({ contractDaysPerWeek })}
        />
        <Select
          label={t('inputs.ageOnNewYear')}
          options={ageOptions}
          value={terms.ageOnNewYear}
          onChange={(ageOnNewYear) => updateSpecialCases({ ageOnNewYear })}
        />
        <Select
          label={t('calculators.disability')}
          options={disabilityOptions}
          value={terms.disabilityMonths}
          onChange={(disabilityMonths) => updateSpecialCases({ disabilityMonths })}
        />
      </Disclosure>
    </ListGroup>
  );
}
