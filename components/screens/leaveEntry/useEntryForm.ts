import { useState } from 'react';

import { useTextField } from '@/components/forms/typedFields';
import { hasEdits, type Field } from '@/components/forms/useField';
import { useRangeFields, type RangeFields } from '@/components/forms/useRangeFields';
import { createEntry, MAX_NOTE_LENGTH, type LeaveEntry } from '@/lib/account/leaveEntry';
import type { IsoDate } from '@/lib/calendar/dates';
import { useServices } from '@/providers/ServicesProvider';
import { useToday } from '@/providers/TodayProvider';

type EntryChoices = Pick<LeaveEntry, 'status' | 'halfFirst' | 'halfLast' | 'sick'>;

export interface EntryForm extends EntryChoices {
  dates: RangeFields;
  /** The illness being typed. It is saved in addition to `sick`. */
  illness: RangeFields;
  note: Field<string>;
  updateChoices: (choices: Partial<EntryChoices>) => void;
  /** Null while `dates` is invalid. */
  entry: LeaveEntry | null;
  areDetailsValid: boolean;
  isIllnessValid: boolean;
  isDirty: boolean;
}

export function useEntryForm(
  original: LeaveEntry | undefined,
  initialDate: IsoDate | undefined,
): EntryForm {
  const { createId } = useServices();
  const today = useToday();
  const [id] = useState(() => original?.id ?? createId());
  const dates = useRangeFields(
    original ?? (initialDate ? { from: initialDate, to: initialDate } : null),
  );
  const illness = useRangeFields(null);
  const note = useTextField(original?.note ?? '', { maxLength: MAX_NOTE_LENGTH });
  const [edits, setEdits] = useState<Partial<EntryChoices>>({});

  const isPast = dates.range !== null && dates.range.to < today;
  const defaults: EntryChoices = {
    status: isPast ? 'taken' : 'planned',
    halfFirst: false,
    halfLast: false,
    sick: [],
  };
  const { status, halfFirst, halfLast, sick } = { ...defaults, ...original, ...edits };
  const choices = { status, halfFirst, halfLast, sick };
  const isIllnessValid = illness.range !== null || !illness.isDirty;

  return {
    ...choices,
    dates,
    illness,
    note,
    updateChoices: (changed) => setEdits({ ...edits, ...changed }),
    entry:
      dates.range &&
      createEntry({
        id,
        ...dates.range,
        ...choices,
        note: note.value ?? '',
        sick: illness.range ? [...sick, illness.range] : sick,
      }),
    areDetailsValid: note.isValid && isIllnessValid,
    isIllnessValid,
    isDirty: hasEdits(dates, illness, note) || Object.keys(edits).length > 0,
  };
}
