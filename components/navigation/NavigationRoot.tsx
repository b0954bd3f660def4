import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useColors } from '@/providers/ThemeProvider';
import { useToastActions } from '@/providers/ToastProvider';

// Screens draw their own header. Without `flex: 1`, a card does not scroll in a browser.
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

const Stack = createStackNavigator();

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { background } = useColors();
  const { dismissErrorToast } = useToastActions();
  const theme = useMemo(
    (): Theme => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    // A retry must not outlive the screen on which its action failed.
    <NavigationContainer
      onStateChange={dismissErrorToast}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}

/** Hosts a screen that is shown instead of the tabs, such as onboarding. */
export function SingleScreenNavigator({ children }: PropsWithChildren): ReactNode {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Root">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationRoot>
  );
}
