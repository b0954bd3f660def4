import { useState } from 'react';

import { useDaysField } from '@/components/forms/typedFields';
import type { Field } from '@/components/forms/useField';
import type { Terms } from '@/lib/account/profile';
import type { LocalHolidayName } from '@/lib/calendar/holidayRules';
import { listLocalHolidayNames } from '@/lib/calendar/holidays';
import type { StateCode } from '@/lib/calendar/states';

interface Choices {
  state: StateCode | null;
  workdays: number[];
  localHolidays: LocalHolidayName[];
}

export interface TermsFields extends Choices {
  contractDays: Field<number>;
  updateChoices: (choices: Partial<Choices>) => void;
  /** Null while a field is invalid. */
  terms: Required<Terms> | null;
  isDirty: boolean;
}

export function useTermsFields(initial: Choices & Pick<Terms, 'contractDays'>): TermsFields {
  const [edits, setEdits] = useState<Partial<Choices>>({});
  const contractDays = useDaysField(initial.contractDays);
  const { state, workdays, localHolidays: tickedNames } = { ...initial, ...edits };
  const localHolidays = tickedNames.filter(
    (name) => state && listLocalHolidayNames(state).includes(name),
  );
  const isValid = state !== null && workdays.length > 0 && contractDays.isValid;
  return {
    state,
    workdays,
    localHolidays,
    contractDays,
    updateChoices: (choices) => setEdits({ ...edits, ...choices }),
    terms: isValid ? { state, workdays, localHolidays, contractDays: contractDays.value } : null,
    isDirty: contractDays.isDirty || Object.keys(edits).length > 0,
  };
}
