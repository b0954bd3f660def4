import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { GAP_STYLES } from './Column';
import { COLUMN_STYLES, ScreenFrame, SCROLL_PROPS, type ScreenFrameProps } from './ScreenFrame';

export function Screen({ children, ...frameProps }: ScreenFrameProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...SCROLL_PROPS} contentContainerStyle={[COLUMN_STYLES.column, GAP_STYLES.lg]}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
