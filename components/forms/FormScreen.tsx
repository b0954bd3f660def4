import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Hint } from '@/components/ui/Hint';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/providers/LanguageProvider';
import { useAction } from '@/providers/useAction';

interface Props extends PropsWithChildren {
  title: string;
  isDirty: boolean;
  /** Null while the form is invalid. */
  onSave: (() => Promise<unknown>) | null;
  onDelete?: () => Promise<unknown>;
  saveLabel?: string;
  /** Shown above the save button. */
  status?: ReactNode;
}

/**
 * Closes after a successful save, stays open after a failed one, and asks before discarding edits.
 */
export function FormScreen({
  title,
  isDirty,
  onSave,
  onDelete,
  saveLabel,
  status,
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const blockedActionRef = useRef<NavigationAction | null>(null);
  const isFinishedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isFinishedRef.current) return navigation.dispatch(data.action);
    blockedActionRef.current = data.action;
    setIsDiscardSheetOpen(true);
  });

  const submitForm = useAction(async (operation: 'save' | 'delete') => {
    const writeChange = operation === 'save' ? onSave : onDelete;
    if (!writeChange || isFinishedRef.current) return;
    await writeChange();
    isFinishedRef.current = true;
    navigation.goBack();
  });

  return (
    <Screen
      title={title}
      actions={
        onDelete && (
          <IconButton
            icon="trash-2"
            color="danger"
            label={t('common.delete')}
            onPress={() => submitForm('delete')}
          />
        )
      }
      footer={
        <>
          {status || (!onSave && isDirty && <Hint>{t('input.incomplete')}</Hint>)}
          <Button
            label={saveLabel ?? t('common.save')}
            isDisabled={!onSave}
            onPress={() => submitForm('save')}
          />
        </>
      }
    >
      {children}
      <ConfirmSheet
        title={t('discard.title')}
        text={t('discard.text')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        isOpen={isDiscardSheetOpen}
        onConfirm={() => blockedActionRef.current && navigation.dispatch(blockedActionRef.current)}
        onClose={() => setIsDiscardSheetOpen(false)}
      />
    </Screen>
  );
}
