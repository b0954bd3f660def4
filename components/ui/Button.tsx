import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/lib/theme/palettes';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACE } from '@/lib/theme/tokens';
import { createThemedStyles, useColors } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getSpokenLabel, Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  /** Appended to the spoken label where several buttons share `label`. */
  context?: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Shares the width of a parent `Row`. */
  fills?: boolean;
}

export function Button({
  label,
  context,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  fills,
}: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={getSpokenLabel(label, context)}
      style={[styles.base, styles[variant], isCompact && styles.compact, fills && styles.fill]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={color} size={isCompact ? 16 : 18} />}
      <Text variant={isCompact ? 'smallStrong' : 'bodyStrong'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.xl,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACE.lg },
  fill: { flexGrow: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.surface },
  plain: {},
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.surface },
}));
