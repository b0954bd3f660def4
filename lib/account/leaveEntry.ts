import * as v from 'valibot';

import {
  containsRange,
  dateRangeSchema,
  dateSchema,
  sortByStart,
  type DateRange,
} from '../calendar/dateRange';
import { SUPPORTED_RANGE } from '../calendar/supportedYears';

export const MAX_NOTE_LENGTH = 80;
export const LEAVE_STATUSES = ['planned', 'taken'] as const;

export const noteSchema = v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH));

const leaveEntrySchema = v.pipe(
  v.object({
    id: v.string(),
    from: dateSchema,
    to: dateSchema,
    /** A cached count for lists. The ledger recounts from the dates. */
    days: v.pipe(v.number(), v.finite(), v.minValue(0)),
    status: v.picklist(LEAVE_STATUSES),
    note: noteSchema,
    scenarioId: v.nullable(v.string()),
    halfFirst: v.boolean(),
    halfLast: v.boolean(),
    sick: v.array(dateRangeSchema),
  }),
  v.check(
    (entry) => entry.from <= entry.to && containsRange(SUPPORTED_RANGE, entry),
    'Expected from <= to, both within the supported years',
  ),
);

export type LeaveEntry = v.InferOutput<typeof leaveEntrySchema>;
export type LeaveStatus = LeaveEntry['status'];

export function hasUniqueIds<Item extends { id: string }>(items: Item[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

function areDisjoint(entries: LeaveEntry[]): boolean {
  const sorted = sortByStart(entries);
  return sorted.slice(1).every((entry, index) => sorted[index].to < entry.from);
}

export const leaveEntriesSchema = v.pipe(
  v.array(leaveEntrySchema),
  v.check(hasUniqueIds, 'Expected unique ids'),
  v.check(areDisjoint, 'Expected non-overlapping entries'),
);

export function createEntry(fields: DateRange & { id: string } & Partial<LeaveEntry>): LeaveEntry {
  return {
    days: 0,
    status: 'planned',
    note: '',
    scenarioId: null,
    halfFirst: false,
    halfLast: false,
    sick: [],
    ...fields,
  };
}
