import { useCallback } from 'react';

import type { Account } from '@/lib/account/account';
import type { AppData } from '@/lib/storage/appData';
import type { DataChange } from '@/lib/storage/store';

import { useData } from './DataProvider';

/** A change that requires a profile, which exists on every screen after onboarding. */
export type AccountChange = DataChange<AppData & Account>;

export function useCommit(): (change: AccountChange) => Promise<void> {
  const { commitChange } = useData();
  return useCallback(
    (change) =>
      commitChange(({ profile, ...records }) => {
        if (!profile) throw new Error('Cannot commit an account change: profile is null');
        return change({ ...records, profile });
      }),
    [commitChange],
  );
}

export function useCommitPreferences(): (fields: Partial<AppData['preferences']>) => Promise<void> {
  const { commitChange } = useData();
  return useCallback(
    (fields) => commitChange(({ preferences }) => ({ preferences: { ...preferences, ...fields } })),
    [commitChange],
  );
}
