import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';

import { StorageFullError } from '@/lib/storage/sizeLimit';

import { useLocale } from './LanguageProvider';
import { useToastActions, type ToastMessage } from './ToastProvider';

interface ActionOptions {
  /** Selects the error message. */
  failure?: 'write' | 'share' | 'link';
  /** By default a call is ignored while the previous one runs, so that a double tap acts once. */
  allowsOverlap?: boolean;
}

/** Wraps an async event handler. If it rejects, an error toast offers to retry its latest version. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { failure = 'write', allowsOverlap = false }: ActionOptions = {},
): (...args: Args) => void {
  const { t } = useLocale();
  const { showToast, dismissToast } = useToastActions();
  const actionRef = useRef(action);
  const isRunningRef = useRef(false);
  const errorToastRef = useRef<ToastMessage | null>(null);

  useLayoutEffect(() => {
    actionRef.current = action;
  });
  useEffect(() => () => dismissToast(errorToastRef.current), [dismissToast]);

  return useCallback(
    async function runAction(...args: Args): Promise<void> {
      if (isRunningRef.current && !allowsOverlap) return;
      isRunningRef.current = true;
      if (errorToastRef.current) dismissToast(errorToastRef.current);
      try {
        await actionRef.current(...args);
      } catch (error) {
        const retry = { label: t('common.retry'), onPress: () => runAction(...args) };
        errorToastRef.current =
          error instanceof StorageFullError
            ? { text: t('failures.storageFull'), isError: true }
            : { text: t(`failures.${failure}`), isError: true, action: retry };
        showToast(errorToastRef.current);
      }
      isRunningRef.current = false;
    },
    [allowsOverlap, dismissToast, failure, showToast, t],
  );
}
