import { saveEntries, type Account } from '@/lib/account/account';
import type { LeaveEntry } from '@/lib/account/leaveEntry';
import { calculateLedger } from '@/lib/account/ledger';
import { listNewOverdrafts } from '@/lib/account/ledgerComparison';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

/**
 * Returns a function that gives the warning for saving `entries` into `base`, or an empty string.
 */
export function useOverdraftWarning(): (entries: readonly LeaveEntry[], base?: Account) => string {
  const { t } = useLocale();
  const { account, calendar, ledger, today } = useAccount();
  return (entries, base = account) =>
    listNewOverdrafts(ledger, calculateLedger(saveEntries(base, entries), today, calendar))
      .map((overdraft) => t('entry.overdraft', { ...overdraft }))
      .join(' ');
}
