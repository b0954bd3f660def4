import { useMemo, useState } from 'react';

import { containsDate } from '@/lib/calendar/dateRange';
import type { Break } from '@/lib/planner/breaks';
import { compareBridgeGroups, groupBridges, type BridgeGroup } from '@/lib/planner/bridgeGroups';
import { findBridges } from '@/lib/planner/bridges';
import type { SearchScope } from '@/lib/planner/timeline';
import { useAccount } from '@/providers/AccountProvider';

export interface BridgeRow extends BridgeGroup {
  bookedBridge?: Break;
}

interface BridgeRows {
  rows: BridgeRow[];
  /** Keeps a booked row at its rank, so that no other row moves under the user's finger. */
  pinRow: (row: BridgeRow) => void;
  unpinRows: () => void;
}

const NO_ROWS: BridgeRow[] = [];

export function useBridgeRows(scope: SearchScope | null, budget: number | null): BridgeRows {
  const { calendar, entries } = useAccount();
  const [pinnedRows, setPinnedRows] = useState(NO_ROWS);

  const rows = useMemo(() => {
    if (!scope || budget === null) return [];
    const stillBooked = pinnedRows.filter(({ bookedBridge }) =>
      bookedBridge?.leaveDates.every(
        (date) => containsDate(scope, date) && entries.some((entry) => containsDate(entry, date)),
      ),
    );
    const groups = groupBridges(findBridges(calendar, { ...scope, budget }));
    const otherGroups = groups.filter(({ key }) => !stillBooked.some((row) => row.key === key));
    return [...stillBooked, ...otherGroups].sort(compareBridgeGroups);
  }, [budget, calendar, entries, pinnedRows, scope]);

  return {
    rows,
    pinRow: (row) =>
      setPinnedRows((current) => [...current.filter(({ key }) => key !== row.key), row]),
    unpinRows: () => setPinnedRows(NO_ROWS),
  };
}
