import { useLocale } from './LanguageProvider';
import { useAction } from './useAction';
import { useCommit, type AccountChange } from './useCommit';
import { useUndoToast } from './useUndoToast';

interface UndoableChange {
  /** The confirmation shown in the toast. */
  text: string;
  applyChange: AccountChange;
  revertChange: AccountChange;
}

export function useUndoableCommit(): (change: UndoableChange) => Promise<void> {
  const { t } = useLocale();
  const showUndoToast = useUndoToast();
  const commitChange = useCommit();
  const runUndo = useAction(commitChange);

  return async ({ text, applyChange, revertChange }) => {
    await commitChange(applyChange);
    showUndoToast({
      text,
      action: { label: t('common.undo'), onPress: () => runUndo(revertChange) },
    });
  };
}
