import { getRestoredData, type Backup } from '@/lib/exchange/backup';
import { getLocale } from '@/lib/i18n/i18n';
import { resolveLanguage } from '@/lib/i18n/languages';

import { useData } from './DataProvider';
import { useServices } from './ServicesProvider';
import { useToastActions } from './ToastProvider';
import { useAction } from './useAction';
import { useUndoToast } from './useUndoToast';

/** Replaces all data with a backup. Undo is offered if there was a readable account before. */
export function useRestore(): (backup: Backup) => void {
  const { getLanguageCode } = useServices();
  const { getSnapshot, replaceData } = useData();
  const { showToast } = useToastActions();
  const showUndoToast = useUndoToast();
  const undoRestore = useAction(replaceData);

  return useAction(async (backup: Backup) => {
    const { data: previousData, problem } = getSnapshot();
    await replaceData(getRestoredData(backup, previousData.profile?.adConsent ?? 'unset'));

    // The backup may have changed the language.
    const { t } = getLocale(resolveLanguage(backup.data.preferences.language, getLanguageCode()));
    const text = t('backup.restored');
    const action = { label: t('common.undo'), onPress: () => undoRestore(previousData) };
    if (previousData.profile && !problem) showUndoToast({ text, action, isPersistent: true });
    else showToast({ text });
  });
}
