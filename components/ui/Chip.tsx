import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  isHighlighted?: boolean;
}

export const Chip = memo(function Chip({ label, icon, isHighlighted }: Props): ReactNode {
  const styles = useStyles();
  const color = isHighlighted ? 'onSun' : 'primary';
  return (
    <View style={[styles.chip, isHighlighted && styles.highlighted]}>
      {icon && <Icon name={icon} color={color} size={12} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.sunken,
  },
  highlighted: { backgroundColor: colors.sun },
}));
