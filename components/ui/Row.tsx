import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { SpaceName } from '@/lib/theme/tokens';

import { GAP_STYLES } from './Column';

interface Props extends ViewProps {
  gap?: SpaceName | 'none';
  align?: 'center' | 'top' | 'stretch';
  wraps?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wraps, style, ...props }: Props): ReactNode {
  return (
    <View
      style={[styles.row, GAP_STYLES[gap], styles[align], wraps && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  center: { alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
});
