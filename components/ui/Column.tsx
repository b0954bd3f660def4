import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE, type SpaceName } from '@/lib/theme/tokens';

interface Props extends ViewProps {
  gap?: SpaceName | 'none';
  /** Takes the remaining width of a parent `Row`. */
  fills?: boolean;
}

export function Column({ gap = 'md', fills, style, ...props }: Props): ReactNode {
  return <View style={[GAP_STYLES[gap], fills && styles.fill, style]} {...props} />;
}

export const GAP_STYLES = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...SPACE, none: 0 }).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
