import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONTS, RADIUS, SPACE, TEXT_VARIANTS } from '@/lib/theme/tokens';
import { createThemedStyles, useColors } from '@/providers/ThemeProvider';

import { FieldBox, FieldFrame, type FieldTexts } from './FieldFrame';

export interface TextFieldProps extends FieldTexts, Omit<TextInputProps, 'style'> {
  /** Controls inside the outline, after the text. */
  trailing?: ReactNode;
  /** A button beside the outline. */
  action?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  action,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox hasError={Boolean(error)} action={action}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          returnKeyType="done"
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: it misplaces the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
}));
