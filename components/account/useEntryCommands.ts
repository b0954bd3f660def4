import { deleteEntries, saveEntries } from '@/lib/account/account';
import { findBookingProblem } from '@/lib/account/entryProblem';
import type { LeaveEntry } from '@/lib/account/leaveEntry';
import { describeEntryProblem } from '@/lib/i18n/describeEntryProblem';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useUndoableCommit } from '@/providers/useUndoableCommit';

import { useOverdraftWarning } from './useOverdraftWarning';

interface EntryCommands {
  deleteEntry: (entry: LeaveEntry) => Promise<void>;
  /** One message per entry that cannot be booked into the current account. */
  listBookingProblems: (entries: readonly LeaveEntry[]) => string[];
  /** Saves all of `entries` in one commit. */
  bookEntries: (entries: readonly LeaveEntry[]) => Promise<void>;
}

/** Changes to entries that are confirmed by a toast with an undo action. */
export function useEntryCommands(): EntryCommands {
  const locale = useLocale();
  const { t, formatRange } = locale;
  const { account, calendar } = useAccount();
  const commitWithUndo = useUndoableCommit();
  const getOverdraftWarning = useOverdraftWarning();

  return {
    deleteEntry: (entry) =>
      commitWithUndo({
        text: t('entry.deleted'),
        applyChange: (data) => deleteEntries(data, [entry]),
        revertChange: (data) => saveEntries(data, [entry]),
      }),

    listBookingProblems: (entries) =>
      entries.flatMap((entry) => {
        const problem = findBookingProblem(calendar, account.entries, entry);
        return problem ? [`${formatRange(entry)}: ${describeEntryProblem(locale, problem)}`] : [];
      }),

    bookEntries: (entries) =>
      commitWithUndo({
        text: `${t('planner.booked', { count: entries.length, range: formatRange(entries[0]) })} ${getOverdraftWarning(entries)}`.trim(),
        applyChange: (data) => saveEntries(data, entries),
        revertChange: (data) => deleteEntries(data, entries),
      }),
  };
}
