import type { PropsWithChildren, ReactNode } from 'react';

import { Text } from './Text';

export function Hint({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="small" color="textMuted">
      {children}
    </Text>
  );
}
