import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `text` on iOS, which ignores `aria-live`, if the surrounding screen is focused. */
export function useAnnouncement(text: string | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (text && Platform.OS === 'ios' && navigation?.isFocused())
      AccessibilityInfo.announceForAccessibility(text);
  }, [navigation, text]);
}
