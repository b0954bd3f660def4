import { useState, type ReactNode } from 'react';

import { FieldInput } from '@/components/forms/FieldInput';
import { useDaysField, useTextField } from '@/components/forms/typedFields';
import { areValid, hasEdits, type Field } from '@/components/forms/useField';
import { Disclosure } from '@/components/ui/Disclosure';
import { ListGroup } from '@/components/ui/ListGroup';
import { Segmented } from '@/components/ui/Segmented';
import { MAX_NOTE_LENGTH } from '@/lib/account/leaveEntry';
import type { LeaveYear } from '@/lib/account/leaveYear';
import { useLocale } from '@/providers/LanguageProvider';

import { ResettableInput } from './ResettableInput';

interface AdjustmentFields {
  /** A separate control, because numeric keypads have no minus key. */
  sign: number;
  setSign: (sign: number) => void;
  days: Field<number>;
  note: Field<string>;
  value: number;
  isValid: boolean;
  isDirty: boolean;
}

export function useAdjustmentFields({ adjustment, adjustmentNote }: LeaveYear): AdjustmentFields {
  const [sign, setSign] = useState(adjustment > 0 ? 1 : -1);
  const days = useDaysField(Math.abs(adjustment) || null);
  const note = useTextField(adjustmentNote, { maxLength: MAX_NOTE_LENGTH });
  const value = days.value ? sign * days.value : 0;
  return {
    sign,
    setSign,
    days,
    note,
    value,
    isValid: areValid(days, note),
    isDirty: hasEdits(days, note) || value !== adjustment,
  };
}

export function AdjustmentInputs({ fields }: { fields: AdjustmentFields }): ReactNode {
  const { t } = useLocale();
  const signOptions = [
    { value: -1, label: t('figures.fewerDays') },
    { value: 1, label: t('figures.moreDays') },
  ];
  return (
    <ListGroup>
      <Disclosure
        title={t('statement.lines.adjustment')}
        summary={t('figures.adjustmentHint')}
        isInitiallyOpen={fields.value !== 0}
        hasError={!fields.isValid}
      >
        <Segmented
          label={t('statement.lines.adjustment')}
          isLabelHidden
          options={signOptions}
          value={fields.sign}
          onChange={fields.setSign}
        />
        <ResettableInput label={t('figures.adjustmentDays')} defaultDays={0} field={fields.days} />
        <FieldInput label={t('entry.note')} field={fields.note} />
      </Disclosure>
    </ListGroup>
  );
}
