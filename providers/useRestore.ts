import { getRestoredData, type Backup } from '@/lib/exchange/backup';

import { useData } from './DataProvider';
import { useLocale } from './LanguageProvider';
import { useToastActions } from './ToastProvider';
import { useAction } from './useAction';

/** Replaces all data with a backup. Undo is offered unless the previous data was unreadable. */
export function useRestore(): (backup: Backup) => void {
  const { t } = useLocale();
  const { getSnapshot, replaceData } = useData();
  const { showToast } = useToastActions();
  const undoRestore = useAction(replaceData);

  return useAction(async (backup: Backup) => {
    const { data: previousData, problem } = getSnapshot();
    await replaceData(getRestoredData(backup, previousData.profile?.adConsent ?? 'unset'));
    const undo = { label: t('common.undo'), onPress: () => undoRestore(previousData) };
    showToast({ text: t('backup.restored'), action: problem ? undefined : undo });
  });
}
