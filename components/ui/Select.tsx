import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { CONTROL_HEIGHT, FONTS, RADIUS, SPACE, TEXT_VARIANTS } from '@/lib/theme/tokens';
import { useLocale } from '@/providers/LanguageProvider';
import { createThemedStyles, useColors } from '@/providers/ThemeProvider';

import { Button } from './Button';
import { FieldBox, FieldFrame, type FieldTexts } from './FieldFrame';
import { Icon } from './Icon';
import type { Option } from './Option';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldTexts {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker. On iOS that is a tall wheel, so it opens in a sheet. */
export function Select<Value>({ options, value, onChange, ...texts }: Props<Value>): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const colors = useColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const usesWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label;

  const picker = (
    <Picker
      accessibilityLabel={texts.label}
      prompt={texts.label}
      selectedValue={String(value)}
      onValueChange={(_, index) => onChange(options[index].value)}
      dropdownIconColor={colors.text}
      itemStyle={styles.wheelItem}
      style={!usesWheel && styles.dropdown}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...texts}>
      <FieldBox hasError={Boolean(texts.error)}>
        {usesWheel ? (
          <Touchable
            aria-label={texts.label}
            aria-valuetext={selectedLabel}
            onPress={() => setIsWheelOpen(true)}
            style={styles.wheelButton}
          >
            <Text>{selectedLabel}</Text>
            <Icon name="chevron-down" />
          </Touchable>
        ) : (
          picker
        )}
      </FieldBox>
      {usesWheel && (
        <Sheet title={texts.label} isOpen={isWheelOpen} onClose={() => setIsWheelOpen(false)}>
          {picker}
          <Button label={t('common.done')} onPress={() => setIsWheelOpen(false)} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    marginRight: SPACE.sm,
    paddingLeft: SPACE.sm,
    borderWidth: 0,
    borderRadius: RADIUS.md,
    // The browser colours the option list like the control; Android would cover the round corners.
    backgroundColor: Platform.OS === 'web' ? colors.surface : undefined,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  wheelButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.md,
  },
  wheelItem: { color: colors.text, fontFamily: FONTS.regular },
}));
