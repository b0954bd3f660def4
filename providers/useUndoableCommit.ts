import { useData } from './DataProvider';
import { useLocale } from './LanguageProvider';
import { useToastActions } from './ToastProvider';
import { useAction } from './useAction';
import { useCommit, type AccountChange } from './useCommit';

interface UndoableChange {
  /** The confirmation shown in the toast. */
  text: string;
  applyChange: AccountChange;
  revertChange: AccountChange;
}

/** Commits a change and offers to undo it until the entries change again. */
export function useUndoableCommit(): (change: UndoableChange) => Promise<void> {
  const { t } = useLocale();
  const { showToast, dismissToast } = useToastActions();
  const { subscribe, getSnapshot } = useData();
  const commitChange = useCommit();
  const runUndo = useAction(commitChange);

  return async ({ text, applyChange, revertChange }) => {
    await commitChange(applyChange);
    const toast = {
      text,
      action: { label: t('common.undo'), onPress: () => runUndo(revertChange) },
    };
    showToast(toast);

    // A restored entry could overlap one that was saved later.
    const { entries } = getSnapshot().data;
    const unsubscribe = subscribe(() => {
      if (getSnapshot().data.entries === entries) return;
      dismissToast(toast);
      unsubscribe();
    });
  };
}
