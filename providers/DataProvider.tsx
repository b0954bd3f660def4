import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { EMPTY_DATA, type AppData, type RecordName } from '@/lib/storage/appData';
import type { ReadProblem, Snapshot } from '@/lib/storage/snapshot';
import { openStore, type Store } from '@/lib/storage/store';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesProvider';

interface Data extends Store {
  /** Increases whenever all data is replaced, so that dependent state can be reset. */
  replacementCount: number;
  deleteAllData: () => Promise<void>;
  reloadData: () => Promise<void>;
}

const [DataContext, useData] = createRequiredContext<Data>('DataProvider');
export { useData, type ReadProblem };

/** Renders nothing until the first read has finished. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const [store, setStore] = useState<Store | null>(null);
  const [replacementCount, setReplacementCount] = useState(0);
  const reloadData = useCallback(() => openStore(storage).then(setStore), [storage]);

  useEffect(() => {
    reloadData();
  }, [reloadData]);

  const data = useMemo((): Data | null => {
    if (!store) return null;
    const replaceData: Store['replaceData'] = async (records) => {
      await store.replaceData(records);
      setReplacementCount((count) => count + 1);
    };
    return {
      ...store,
      replacementCount,
      replaceData,
      reloadData,
      deleteAllData: () => replaceData(EMPTY_DATA),
    };
  }, [store, replacementCount, reloadData]);

  return data && <DataContext value={data}>{children}</DataContext>;
}

function useSnapshotValue<Value>(selectValue: (snapshot: Snapshot) => Value): Value {
  const { subscribe, getSnapshot } = useData();
  return useSyncExternalStore(subscribe, () => selectValue(getSnapshot()));
}

/** Re-renders only when the record `name` changes. */
export function useRecord<Name extends RecordName>(name: Name): AppData[Name] {
  return useSnapshotValue(({ data }) => data[name]);
}

export function usePreference<Name extends keyof AppData['preferences']>(
  name: Name,
): AppData['preferences'][Name] {
  return useSnapshotValue(({ data }) => data.preferences[name]);
}

export function useReadProblem(): ReadProblem | null {
  return useSnapshotValue(({ problem }) => problem);
}
