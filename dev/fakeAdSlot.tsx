import type { AdSlot } from '@/providers/AdSlot';
import { useColors } from '@/providers/ThemeProvider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const BANNER_HEIGHT = 50;

function EmptyAdBox(): ReactNode {
  return (
    <View testID="ad-slot" style={{ height: BANNER_HEIGHT, backgroundColor: useColors().sunken }} />
  );
}

export const fakeAdSlot: AdSlot = { show: () => <EmptyAdBox /> };
