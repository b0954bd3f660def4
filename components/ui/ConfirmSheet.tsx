import { useRef, type PropsWithChildren, type ReactNode } from 'react';

import { useLocale } from '@/providers/LanguageProvider';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  text: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  cancelLabel?: string;
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** `onConfirm` runs after the sheet has closed: unmounting an open modal can freeze iOS. */
export function ConfirmSheet({
  text,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  children,
  ...sheetProps
}: Props): ReactNode {
  const { t } = useLocale();
  const isConfirmedRef = useRef(false);

  function handleConfirm(): void {
    isConfirmedRef.current = true;
    sheetProps.onClose();
  }

  function handleHidden(): void {
    if (isConfirmedRef.current) onConfirm();
    isConfirmedRef.current = false;
  }

  return (
    <Sheet {...sheetProps} onHidden={handleHidden}>
      {children}
      <Text>{text}</Text>
      <Button label={confirmLabel} variant={confirmVariant} onPress={handleConfirm} />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
