import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Hint } from './Hint';
import { Icon } from './Icon';
import { Text } from './Text';
import { getSpokenLabel, Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  /** Appended to the spoken label where several checkboxes share `label`. */
  context?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
  role?: 'checkbox' | 'radio';
}

const BOX_SIZE = 24;

export function Checkbox({
  label,
  hint,
  context,
  isChecked,
  isDisabled,
  onChange,
  role = 'checkbox',
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      aria-label={getSpokenLabel(label, context ?? hint)}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, role === 'radio' && styles.round, isChecked && styles.checked]}>
        {isChecked && <Icon name="check" color="onPrimary" size={16} />}
      </View>
      <View style={styles.texts}>
        <Text>{label}</Text>
        {hint ? <Hint>{hint}</Hint> : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  texts: { flexShrink: 1 },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: BOX_SIZE / 2 },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
