import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { RangeFields } from '@/components/forms/useRangeFields';
import type { LeaveEntry } from '@/lib/account/leaveEntry';
import type { IsoDate } from '@/lib/calendar/dates';
import { getNearestSupportedDate } from '@/lib/calendar/supportedYears';
import { useToday } from '@/providers/TodayProvider';

import { MonthCalendar } from './MonthCalendar';

interface Props {
  fields: RangeFields;
  /** The month shown while `fields` is empty. Defaults to the current month. */
  initialDate?: IsoDate;
  entries?: readonly LeaveEntry[];
}

/** Fills `fields` from the marked grid: the first tap picks one day, a later day ends the range. */
export function RangePicker({ fields, initialDate, entries }: Props): ReactNode {
  const today = useToday();
  const start = fields.from.value;
  const [isAwaitingEnd, setIsAwaitingEnd] = useState(start !== null && fields.range?.to === start);
  // Paging applies only until the start date changes; then the grid follows that date.
  const [paging, setPaging] = useState<{ start: IsoDate | null; date: IsoDate } | null>(null);
  const date =
    paging?.start === start
      ? paging.date
      : (start ?? initialDate ?? getNearestSupportedDate(today));

  function selectDate(selected: IsoDate): void {
    const isEnd = isAwaitingEnd && start !== null && selected >= start;
    fields.setRange({ from: isEnd ? start : selected, to: selected });
    setIsAwaitingEnd(!isEnd);
    Keyboard.dismiss();
  }

  return (
    <MonthCalendar
      date={date}
      onChangeDate={(next) => setPaging({ start, date: next })}
      onPressDay={({ day }) => selectDate(day.date)}
      selection={fields.range}
      entries={entries}
    />
  );
}
