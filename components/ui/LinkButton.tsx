import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/lib/theme/tokens';

import { Text } from './Text';
import { getSpokenLabel, Touchable } from './Touchable';

interface Props {
  label: string;
  /** Appended to the spoken label where several buttons share `label`. */
  context?: string;
  onPress: () => void;
}

/** A secondary action that looks like a text link. */
export function LinkButton({ label, context, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={getSpokenLabel(label, context)} onPress={onPress} style={styles.target}>
      <Text variant="smallStrong" color="primary" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});
