import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACE } from '@/lib/theme/tokens';

import { Hint } from './Hint';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Shown after the texts, or below them if the row is too narrow. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row; null hides it. */
  actionIcon?: IconName | null;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  actionIcon = 'chevron-right',
  ...accessibilityProps
}: Props): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} color="primary" /> : leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? <Hint>{subtitle}</Hint> : null}
        </View>
        {trailing}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
      {actionIcon && <Icon name={actionIcon} color="textMuted" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    // The group clips its children, so the focus ring is drawn inside.
    outlineOffset: -4,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  texts: { flexGrow: 1, flexBasis: '55%' },
});
