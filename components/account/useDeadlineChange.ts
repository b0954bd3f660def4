import { updateLeaveYear } from '@/lib/account/account';
import { getLeaveYear } from '@/lib/account/leaveYear';
import type { IsoDate } from '@/lib/calendar/dates';
import { describeDeadline } from '@/lib/i18n/describeDeadline';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';
import { useUndoableCommit } from '@/providers/useUndoableCommit';

/** Sets the deadline of the days carried into `year`, with undo. */
export function useDeadlineChange(): (year: number, carryExpiry: IsoDate) => void {
  const locale = useLocale();
  const { account } = useAccount();
  const commitWithUndo = useUndoableCommit();

  return useAction((year: number, carryExpiry: IsoDate) => {
    const previousExpiry = getLeaveYear(account.years, year).carryExpiry;
    return commitWithUndo({
      text: `${locale.t('statement.lines.carriedOver')}: ${describeDeadline(locale, carryExpiry)}`,
      applyChange: (data) => updateLeaveYear(data, year, { carryExpiry }),
      revertChange: (data) => updateLeaveYear(data, year, { carryExpiry: previousExpiry }),
    });
  });
}
