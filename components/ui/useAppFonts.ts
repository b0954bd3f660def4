import { useFonts } from 'expo-font';

import { FONTS } from '@/lib/theme/tokens';

import { ICON_FONT } from './Icon';

const FONT_ASSETS = {
  [FONTS.display]: require('@/assets/fonts/BricolageGrotesque-Bold.ttf'),
  [FONTS.regular]: require('@/assets/fonts/Figtree-Regular.ttf'),
  [FONTS.semiBold]: require('@/assets/fonts/Figtree-SemiBold.ttf'),
  ...ICON_FONT,
};

/** True once the bundled fonts have loaded or failed. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
