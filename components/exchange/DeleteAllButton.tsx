import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useData } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useServices } from '@/providers/ServicesProvider';
import { useToastActions } from '@/providers/ToastProvider';
import { useAction } from '@/providers/useAction';

export function DeleteAllButton({ label }: { label: string }): ReactNode {
  const { t } = useLocale();
  const { files } = useServices();
  const { deleteAllData } = useData();
  const { showToast } = useToastActions();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteData = useAction(async () => {
    await files.deleteCopies?.();
    await deleteAllData();
    showToast({ text: t('deleteAll.done') });
  });

  return (
    <>
      <Button label={label} icon="trash-2" variant="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        title={t('deleteAll.title')}
        text={t('deleteAll.text')}
        confirmLabel={t('deleteAll.confirm')}
        isOpen={isConfirming}
        onConfirm={deleteData}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
