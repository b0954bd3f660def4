import { useState, type ReactNode } from 'react';

import { DateInput } from '@/components/forms/FieldInput';
import { useDateField } from '@/components/forms/typedFields';
import type { Field } from '@/components/forms/useField';
import { Segmented } from '@/components/ui/Segmented';
import { NO_DEADLINE, type LeaveYear } from '@/lib/account/leaveYear';
import { getYearRange } from '@/lib/calendar/dateRange';
import type { IsoDate } from '@/lib/calendar/dates';
import { useLocale } from '@/providers/LanguageProvider';

const DEADLINE_KINDS = ['statutory', 'date', 'never'] as const;
type DeadlineKind = (typeof DEADLINE_KINDS)[number];

interface DeadlineFields {
  kind: DeadlineKind;
  setKind: (kind: DeadlineKind) => void;
  date: Field<IsoDate>;
  value: LeaveYear['carryExpiry'];
  isValid: boolean;
  isDirty: boolean;
}

function getDeadlineKind(carryExpiry: LeaveYear['carryExpiry']): DeadlineKind {
  if (carryExpiry === null) return 'statutory';
  return carryExpiry === NO_DEADLINE ? 'never' : 'date';
}

export function useDeadlineFields({ year, carryExpiry }: LeaveYear): DeadlineFields {
  const { t } = useLocale();
  const storedKind = getDeadlineKind(carryExpiry);
  const [kind, setKind] = useState(storedKind);
  const earliest = getYearRange(year).from;
  const date = useDateField(storedKind === 'date' ? carryExpiry : null, {
    isRequired: true,
    validateValue: (value) =>
      value < earliest ? t('input.notBefore', { date: earliest }) : undefined,
  });
  const value = { statutory: null, date: date.value, never: NO_DEADLINE }[kind];
  return {
    kind,
    setKind,
    date,
    value,
    isValid: kind !== 'date' || date.isValid,
    isDirty: kind !== storedKind || date.isDirty,
  };
}

export function DeadlineInputs({ fields }: { fields: DeadlineFields }): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Segmented
        label={t('figures.deadline')}
        options={DEADLINE_KINDS.map((value) => ({
          value,
          label: t(`figures.deadlineKinds.${value}`),
        }))}
        value={fields.kind}
        onChange={fields.setKind}
      />
      {fields.kind === 'date' && (
        <DateInput label={t('figures.deadlineDate')} field={fields.date} />
      )}
    </>
  );
}
