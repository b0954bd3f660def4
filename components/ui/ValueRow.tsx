import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/lib/theme/tokens';

import { Hint } from './Hint';
import { Text } from './Text';

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.row} accessible>
      <Hint>{label}</Hint>
      <Text variant="smallStrong">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
