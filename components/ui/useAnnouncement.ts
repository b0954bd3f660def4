import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Marks a live region in a browser. Phones use `useAnnouncement`: their support is incomplete. */
export const LIVE_REGION = Platform.OS === 'web' ? 'polite' : undefined;

/** Has a phone's screen reader speak each new `text` while the surrounding screen is focused. */
export function useAnnouncement(text: string | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (text && navigation?.isFocused()) AccessibilityInfo.announceForAccessibility(text);
  }, [navigation, text]);
}
