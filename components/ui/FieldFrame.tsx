import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { Column } from './Column';
import { ErrorText } from './ErrorText';
import { Hint } from './Hint';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldTexts>): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="smallStrong">{label}</Text>
      {children}
      {error ? <ErrorText>{error}</ErrorText> : null}
      {!error && hint ? <Hint>{hint}</Hint> : null}
    </Column>
  );
}

/** The outline of a text input or picker. */
export function FieldBox({
  hasError,
  action,
  children,
}: PropsWithChildren<{ hasError: boolean; action?: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <Row wraps>
      <View style={[styles.box, hasError && styles.error]}>{children}</View>
      {action}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '50%',
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  error: { borderColor: colors.danger },
}));
