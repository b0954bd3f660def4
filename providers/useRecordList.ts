import type { AppData } from '@/lib/storage/appData';

import { useData, useRecord } from './DataProvider';
import { useUndoableCommit } from './useUndoableCommit';

interface RecordList<Item> {
  /** Newest first. */
  items: Item[];
  /** Inserts `item` or replaces the one with its id. */
  saveItem: (item: Item) => Promise<void>;
  /** `text` is the confirmation shown with the undo action. */
  deleteItem: (item: Item, text: string) => Promise<void>;
}

type ListName = 'scenarios' | 'results';
type ListItem = AppData[ListName][number];

function removeItem(items: readonly ListItem[], { id }: ListItem): ListItem[] {
  return items.filter((other) => other.id !== id);
}

function insertItem(items: readonly ListItem[], item: ListItem): ListItem[] {
  return [item, ...removeItem(items, item)].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

export function useRecordList<Name extends ListName>(
  name: Name,
): RecordList<AppData[Name][number]> {
  const { commitChange } = useData();
  const commitWithUndo = useUndoableCommit();
  return {
    items: useRecord(name),
    saveItem: (item) => commitChange((data) => ({ [name]: insertItem(data[name], item) })),
    deleteItem: (item, text) =>
      commitWithUndo({
        text,
        applyChange: (data) => ({ [name]: removeItem(data[name], item) }),
        revertChange: (data) => ({ [name]: insertItem(data[name], item) }),
      }),
  };
}
