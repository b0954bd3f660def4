import type { ReactNode } from 'react';

import type { StateCode } from '@/lib/calendar/states';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';
import { useCommitPreferences } from '@/providers/useCommit';

import { StateSelect } from './StateSelect';

/** Edits the stored state whose school holidays all calendars and the planner use. */
export function SchoolStateSelect(): ReactNode {
  const { t } = useLocale();
  const { schoolState, terms } = useAccount();
  const commitPreferences = useCommitPreferences();
  const saveState = useAction(
    (state: StateCode) => commitPreferences({ schoolState: state === terms.state ? null : state }),
    { allowsOverlap: true },
  );
  return <StateSelect label={t('school.state')} value={schoolState} onChange={saveState} />;
}
