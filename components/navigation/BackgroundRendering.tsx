import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { AccountContext, useAccount } from '@/providers/AccountProvider';

/** An unfocused screen mounts and follows the account at low priority, so it never delays a tap. */
function BackgroundRendering({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const account = useAccount();
  const deferredAccount = useDeferredValue(account, isFocused ? account : null);
  const value = isFocused ? account : deferredAccount;
  return value && <AccountContext value={value}>{children}</AccountContext>;
}

/** The `screenLayout` of the tab navigator. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <BackgroundRendering>{children}</BackgroundRendering>;
}
