import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { FONTS } from '@/lib/theme/tokens';

import { ICON_FONT } from './Icon';

// Starts before the first render. After a failure the system font is used.
const fontLoading = loadAsync({
  [FONTS.display]: require('@/assets/fonts/BricolageGrotesque-Bold.ttf'),
  [FONTS.regular]: require('@/assets/fonts/Figtree-Regular.ttf'),
  [FONTS.semiBold]: require('@/assets/fonts/Figtree-SemiBold.ttf'),
  ...ICON_FONT,
}).catch(() => undefined);

/** Whether text can be rendered. A browser applies a font to existing text, so it need not wait. */
export function useAppFonts(): boolean {
  const [isReady, setIsReady] = useState(Platform.OS === 'web');
  useEffect(() => {
    fontLoading.then(() => setIsReady(true));
  }, []);
  return isReady;
}
