import Feather from '@expo/vector-icons/Feather';
import { memo, type ComponentProps, type ReactNode } from 'react';

import type { ColorName } from '@/lib/theme/palettes';
import { useColors } from '@/providers/ThemeProvider';

export type IconName = ComponentProps<typeof Feather>['name'];

export const ICON_FONT = Feather.font;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the surrounding control carries the label. */
export const Icon = memo(function Icon({ name, color = 'text', size = 20 }: Props): ReactNode {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
});
