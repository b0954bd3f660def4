import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

interface Props extends ViewProps {
  /** Less padding, for a month grid. */
  isDense?: boolean;
}

export function Card({ isDense, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isDense && styles.dense, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  dense: { gap: SPACE.xs, padding: SPACE.sm },
}));
