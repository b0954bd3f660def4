import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import type { Account } from '@/lib/account/account';
import type { DayMarkSource } from '@/lib/account/dayMarks';
import { calculateLedger, type Ledger } from '@/lib/account/ledger';
import type { Profile, Terms } from '@/lib/account/profile';
import { getTermsOn } from '@/lib/account/terms';
import { createWorkCalendar } from '@/lib/calendar/workCalendar';

import { createRequiredContext } from './createRequiredContext';
import { usePreference, useRecord } from './DataProvider';
import { useToday } from './TodayProvider';

interface DerivedAccount extends DayMarkSource {
  account: Account;
  profile: Profile;
  /** The terms in force today. */
  terms: Required<Terms>;
  ledger: Ledger;
}

const [AccountContext, useAccount] = createRequiredContext<DerivedAccount>('AccountProvider');
export { AccountContext, useAccount };

/** Derives the calendar and the ledger once for all screens. */
export function AccountProvider({
  profile,
  children,
}: PropsWithChildren<{ profile: Profile }>): ReactNode {
  const years = useRecord('years');
  const entries = useRecord('entries');
  const preferredSchoolState = usePreference('schoolState');
  const today = useToday();
  const calendar = useMemo(() => createWorkCalendar(profile), [profile]);

  const derived = useMemo((): DerivedAccount => {
    const account = { profile, years, entries };
    const terms = getTermsOn(profile, today);
    const ledger = calculateLedger(account, today, calendar);
    const schoolState = preferredSchoolState ?? terms.state;
    return { account, profile, entries, terms, calendar, ledger, schoolState, today };
  }, [calendar, entries, preferredSchoolState, profile, today, years]);

  return <AccountContext value={derived}>{children}</AccountContext>;
}
