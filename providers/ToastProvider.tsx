import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { createRequiredContext } from './createRequiredContext';

export interface ToastMessage {
  text: string;
  action?: { label: string; onPress: () => void };
  /** Error toasts and persistent toasts stay until they are dismissed or replaced. */
  isError?: boolean;
  isPersistent?: boolean;
}

interface ToastActions {
  showToast: (toast: ToastMessage) => void;
  /** Has no effect if another toast has replaced `toast`. */
  dismissToast: (toast: ToastMessage) => void;
  dismissErrorToast: () => void;
}

const PLAIN_TIMEOUT_MS = 5_000;
const ACTION_TIMEOUT_MS = 20_000;

const CurrentToastContext = createContext<ToastMessage | null>(null);
const [ToastActionsContext, useToastActions] = createRequiredContext<ToastActions>('ToastProvider');
export { useToastActions };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const actions = useMemo(
    (): ToastActions => ({
      showToast: setToast,
      dismissErrorToast: () => setToast((current) => (current?.isError ? null : current)),
      dismissToast: (dismissed) => setToast((current) => (current === dismissed ? null : current)),
    }),
    [],
  );

  useEffect(() => {
    if (!toast || toast.isError || toast.isPersistent) return undefined;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TIMEOUT_MS : PLAIN_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

export function useCurrentToast(): ToastMessage | null {
  return use(CurrentToastContext);
}
