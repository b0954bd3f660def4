import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import type { ColorName } from '@/lib/theme/palettes';
import { TEXT_VARIANTS, type TextVariant } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, so that a live number does not shift. */
  isTabular?: boolean;
}

/** Keeps long German words on one line at the largest system text sizes. */
const MAX_HEADING_SCALE = 1.5;

/** Keeps "31. März" and "§ 7" together. */
function preventLineBreaks(text: string): string {
  return text.replace(/(\b\d{1,2}\.|§) /g, '$1\u00A0');
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  children,
  ...props
}: Props): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      style={[
        styles.base,
        styles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      maxFontSizeMultiplier={variant === 'heading' ? MAX_HEADING_SCALE : undefined}
      {...props}
    >
      {typeof children === 'string' ? preventLineBreaks(children) : children}
    </NativeText>
  );
});

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

const useColorStyles = createThemedStyles((colors) => {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return Object.fromEntries(entries) as Record<ColorName, { color: string }>;
});
