import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/lib/theme/tokens';
import { createThemedStyles } from '@/providers/ThemeProvider';

/** A card with a divider between its children. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

/** One row of a `ListGroup`. Virtualised lists use it directly. */
export function ListGroupItem({
  index,
  count,
  children,
}: PropsWithChildren<{ index: number; count: number }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
}));
