import { useMemo } from 'react';

import type { DateRange } from '@/lib/calendar/dateRange';
import type { IsoDate } from '@/lib/calendar/dates';

import { useDateField } from './typedFields';
import { hasEdits, type Field } from './useField';

export interface RangeFields {
  from: Field<IsoDate>;
  to: Field<IsoDate>;
  /** Null while a field is invalid or `from` is empty. Its identity changes only with its dates. */
  range: DateRange | null;
  setRange: (range: DateRange | null) => void;
  isDirty: boolean;
}

/**
 * Two date fields within the supported years. Unless it is required, an empty end means one day.
 */
export function useRangeFields(
  initialRange: DateRange | null,
  { isRequired = false } = {},
): RangeFields {
  const from = useDateField(initialRange?.from ?? null, { isRequired, needsSupportedYear: true });
  const to = useDateField(initialRange?.to ?? null, {
    isRequired,
    needsSupportedYear: true,
    startDate: from.value,
  });
  const start = from.value;
  const end = to.isValid ? (to.value ?? start) : null;
  const range = useMemo(() => (start && end ? { from: start, to: end } : null), [start, end]);

  function setRange(next: DateRange | null): void {
    from.setValue(next?.from ?? null);
    to.setValue(next?.to ?? null);
  }

  return { from, to, range, setRange, isDirty: hasEdits(from, to) };
}
