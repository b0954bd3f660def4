import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/lib/theme/tokens';

import { Text } from './Text';

export function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.sm } });
