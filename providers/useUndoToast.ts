import { useData } from './DataProvider';
import { useToastActions, type ToastMessage } from './ToastProvider';

const WATCHED_RECORDS = ['years', 'entries', 'scenarios', 'results'] as const;

/**
 * Shows a toast until the next change of the records, which its undo action could conflict with.
 */
export function useUndoToast(): (toast: ToastMessage) => void {
  const { showToast, dismissToast } = useToastActions();
  const { subscribe, getSnapshot } = useData();

  return (toast) => {
    const { data } = getSnapshot();
    showToast(toast);
    const unsubscribe = subscribe(() => {
      if (WATCHED_RECORDS.every((name) => getSnapshot().data[name] === data[name])) return;
      dismissToast(toast);
      unsubscribe();
    });
  };
}
