import { useState, type ReactNode } from 'react';

import { useEntryCommands } from '@/components/account/useEntryCommands';
import { useOverdraftWarning } from '@/components/account/useOverdraftWarning';
import { RangePicker } from '@/components/calendar/RangePicker';
import { FieldInput } from '@/components/forms/FieldInput';
import { FormScreen } from '@/components/forms/FormScreen';
import { RangeInputs } from '@/components/forms/RangeInputs';
import type { ScreenProps } from '@/components/navigation/routes';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Segmented } from '@/components/ui/Segmented';
import { saveEntries, type Account } from '@/lib/account/account';
import { findEntryProblem } from '@/lib/account/entryProblem';
import { LEAVE_STATUSES, MAX_NOTE_LENGTH, type LeaveEntry } from '@/lib/account/leaveEntry';
import { getLeaveYear } from '@/lib/account/leaveYear';
import { deductFromUndatedDays } from '@/lib/account/undatedDays';
import { getYearRange, hasOverlap } from '@/lib/calendar/dateRange';
import { getYear } from '@/lib/calendar/dates';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useToastActions } from '@/providers/ToastProvider';
import { useCommit } from '@/providers/useCommit';

import { EntryBreakdown } from './EntryBreakdown';
import { EntryOptions } from './EntryOptions';
import { EntrySharing } from './EntrySharing';
import { EntryStatus } from './EntryStatus';
import { useEntryForm } from './useEntryForm';

export function LeaveEntryScreen({ route }: ScreenProps<'LeaveEntry'>): ReactNode {
  const { entryId, date, year } = route.params;
  const { t, formatRange } = useLocale();
  const { showToast } = useToastActions();
  const { account, calendar, entries, today } = useAccount();
  const commitChange = useCommit();
  const { deleteEntry } = useEntryCommands();
  const getOverdraftWarning = useOverdraftWarning();
  const [original] = useState(() => entries.find(({ id }) => id === entryId));
  const [isAmongUndated, setIsAmongUndated] = useState(false);
  const form = useEntryForm(original, date);

  const { entry } = form;
  const problem = entry && findEntryProblem(calendar, entries, entry);
  const validEntry = problem ? null : entry;
  const undatedDays =
    !original && entry && entry.from < today
      ? getLeaveYear(account.years, getYear(entry.from)).usedBefore
      : 0;
  const getBaseAccount = (data: Account): Account =>
    entry && undatedDays > 0 && isAmongUndated ? deductFromUndatedDays(data, entry) : data;

  async function saveEntry(draft: LeaveEntry): Promise<void> {
    await commitChange((data) => saveEntries(getBaseAccount(data), [draft]));
    // The overview lists only `year`, where the entry would seem to be lost.
    if (year && !hasOverlap(draft, getYearRange(year))) {
      showToast({
        text: t('entry.saved', { year: getYear(draft.from), range: formatRange(draft) }),
      });
    }
  }

  return (
    <FormScreen
      title={t(original ? 'entry.edit' : 'entry.add')}
      isDirty={form.isDirty}
      onSave={validEntry && form.areDetailsValid ? () => saveEntry(validEntry) : null}
      onDelete={original && (() => deleteEntry(original))}
      status={
        <>
          <EntryStatus
            entry={entry}
            problem={problem}
            warning={validEntry ? getOverdraftWarning([validEntry], getBaseAccount(account)) : ''}
          />
          {validEntry && undatedDays > 0 && (
            <Checkbox
              label={t('entry.amongUndated', { count: undatedDays })}
              isChecked={isAmongUndated}
              onChange={setIsAmongUndated}
            />
          )}
        </>
      }
    >
      <RangeInputs fields={form.dates} />
      <Card isDense>
        <RangePicker
          fields={form.dates}
          initialDate={year && year !== getYear(today) ? getYearRange(year).from : undefined}
          entries={[...entries.filter(({ id }) => id !== entryId), ...(entry ? [entry] : [])]}
        />
      </Card>
      {entry && <EntryBreakdown entry={entry} />}
      <Segmented
        label={t('entry.status')}
        options={LEAVE_STATUSES.map((value) => ({ value, label: t(`entry.statuses.${value}`) }))}
        value={form.status}
        onChange={(status) => form.updateChoices({ status })}
      />
      <FieldInput
        label={t('entry.note')}
        hint={t('entry.noteHint', { maxLength: MAX_NOTE_LENGTH })}
        field={form.note}
      />
      <EntryOptions form={form} />
      {original && !form.isDirty && <EntrySharing entry={original} />}
    </FormScreen>
  );
}
