import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { FieldFrame } from './FieldFrame';
import type { Option } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  hint?: string;
  isLabelHidden?: boolean;
  /** Lays the options out in rows of two. */
  isGrid?: boolean;
  options: readonly Option<Value>[];
  /** Null selects no option. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({
  label,
  hint,
  isLabelHidden,
  isGrid,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const control = (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isGrid && styles.gridSegment, isSelected && styles.selected]}
          >
            <Text variant="smallStrong" color={isSelected ? 'onPrimary' : 'text'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return isLabelHidden ? (
    control
  ) : (
    <FieldFrame label={label} hint={hint}>
      {control}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.md,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  gridSegment: { minWidth: '50%' },
  selected: { backgroundColor: colors.primary },
}));
