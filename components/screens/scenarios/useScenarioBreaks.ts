import { useMemo } from 'react';

import type { Break } from '@/lib/planner/breaks';
import { findLeaveBreaks } from '@/lib/planner/leaveBreaks';
import type { Scenario } from '@/lib/planner/scenario';
import { useAccount } from '@/providers/AccountProvider';

/** The breaks that `scenario` gives on today's calendar and account. */
export function useScenarioBreaks(scenario: Scenario | undefined): Break[] {
  const { calendar, entries } = useAccount();
  return useMemo(
    () => findLeaveBreaks(calendar, scenario?.entries ?? [], entries),
    [calendar, entries, scenario],
  );
}
