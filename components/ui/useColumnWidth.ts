import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH, SPACE } from '@/lib/theme/tokens';

/** The width of a screen's content, inside its padding. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * SPACE.lg;
}
