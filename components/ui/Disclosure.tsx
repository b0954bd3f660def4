import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/lib/theme/tokens';

import { Column } from './Column';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props extends PropsWithChildren {
  title: string;
  summary?: string;
  icon?: IconName;
  isInitiallyOpen?: boolean;
  /** Opens the section, so that an invalid field is never hidden. */
  hasError?: boolean;
}

/** A collapsible row of a `ListGroup`. */
export function Disclosure({
  title,
  summary,
  icon,
  isInitiallyOpen = false,
  hasError,
  children,
}: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);

  return (
    <>
      <ListRow
        title={title}
        subtitle={summary}
        icon={icon}
        aria-expanded={isOpen}
        actionIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Column gap="lg" style={styles.content}>
          {children}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACE.lg, paddingTop: SPACE.xs } });
