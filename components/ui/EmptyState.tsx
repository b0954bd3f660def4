import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

const BADGE_SIZE = 56;

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.badge}>
        <Icon name={icon} color="onSun" size={26} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {text}
      </Text>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: SPACE.xxl },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.sun,
  },
}));
