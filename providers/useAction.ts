import { useCallback, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { StorageFullError } from '@/lib/storage/sizeLimit';

import { useLocale } from './LanguageProvider';
import { useToastActions } from './ToastProvider';

interface ActionOptions {
  /** Selects the error message. */
  failure?: 'write' | 'share' | 'link';
  /** By default a call is ignored while the previous one runs, so that a double tap acts once. */
  allowsOverlap?: boolean;
}

/**
 * Wraps an async event handler. If it rejects, an error toast offers to retry its latest version.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { failure = 'write', allowsOverlap = false }: ActionOptions = {},
): (...args: Args) => void {
  const { t } = useLocale();
  const { showToast, dismissErrorToast } = useToastActions();
  const runLatestAction = useLatestCallback(action);
  const isRunningRef = useRef(false);

  return useCallback(
    async function runAction(...args: Args): Promise<void> {
      if (isRunningRef.current && !allowsOverlap) return;
      isRunningRef.current = true;
      dismissErrorToast();
      try {
        await runLatestAction(...args);
      } catch (error) {
        const retry = { label: t('common.retry'), onPress: () => runAction(...args) };
        showToast(
          error instanceof StorageFullError
            ? { text: t('failures.storageFull'), isError: true }
            : { text: t(`failures.${failure}`), isError: true, action: retry },
        );
      }
      isRunningRef.current = false;
    },
    [allowsOverlap, dismissErrorToast, failure, runLatestAction, showToast, t],
  );
}
