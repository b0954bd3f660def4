import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACE } from '@/lib/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The last line of a `Hero`, leading to its details. */
export function HeroLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="smallStrong" color="onHero">
        {label}
      </Text>
      <Icon name="chevron-right" color="onHero" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.md,
  },
});
