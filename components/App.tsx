import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DataProvider } from '@/providers/DataProvider';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { NetworkProvider } from '@/providers/NetworkProvider';
import { PremiumProvider } from '@/providers/PremiumProvider';
import { ServicesProvider, type Services } from '@/providers/ServicesProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { ToastProvider } from '@/providers/ToastProvider';
import { TodayProvider } from '@/providers/TodayProvider';

import { RootNavigator } from './navigation/RootNavigator';
import { useAppFonts } from './ui/useAppFonts';

// RootNavigator hides the splash screen once the fonts and the stored data have loaded.
preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const areFontsReady = useAppFonts();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ServicesProvider value={services}>
          <ThemeProvider>
            <DataProvider>
              <LanguageProvider>
                <TodayProvider>
                  <NetworkProvider>
                    <PremiumProvider>
                      <ToastProvider>{areFontsReady && <RootNavigator />}</ToastProvider>
                    </PremiumProvider>
                  </NetworkProvider>
                </TodayProvider>
              </LanguageProvider>
            </DataProvider>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
