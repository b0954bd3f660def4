import type { ReactNode } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ children }: { children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <Text variant="smallStrong" color="danger" role="alert">
      {children}
    </Text>
  );
}
