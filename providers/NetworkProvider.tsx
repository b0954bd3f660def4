import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesProvider';

const [NetworkContext, useIsOnline] = createRequiredContext<boolean>('NetworkProvider');
export { useIsOnline };

export function NetworkProvider({ children }: PropsWithChildren): ReactNode {
  const { subscribeToNetwork } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => subscribeToNetwork(setIsOnline), [subscribeToNetwork]);
  return <NetworkContext value={isOnline}>{children}</NetworkContext>;
}
