import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { ConsentScreen } from '@/components/screens/consent/ConsentScreen';
import { OnboardingScreen } from '@/components/screens/onboarding/OnboardingScreen';
import { RecoveryScreen } from '@/components/screens/recovery/RecoveryScreen';
import { shouldAskForConsent } from '@/lib/premium/gates';
import { AccountProvider } from '@/providers/AccountProvider';
import { useData, useReadProblem, useRecord } from '@/providers/DataProvider';
import { usePremium } from '@/providers/PremiumProvider';

import { ErrorBoundary } from './ErrorBoundary';
import { MainNavigator } from './MainNavigator';
import { SingleScreenNavigator } from './NavigationRoot';

// Off by default in a browser, where inactive screens would stay focusable.
if (Platform.OS === 'web') enableScreens(true);

function CurrentNavigator(): ReactNode {
  const { reloadData } = useData();
  const problem = useReadProblem();
  const profile = useRecord('profile');
  const { isPremium } = usePremium();

  if (problem)
    return (
      <SingleScreenNavigator>
        <RecoveryScreen cause={problem} onRetry={reloadData} />
      </SingleScreenNavigator>
    );
  if (!profile)
    return (
      <SingleScreenNavigator>
        <OnboardingScreen />
      </SingleScreenNavigator>
    );
  if (shouldAskForConsent(profile.adConsent, isPremium))
    return (
      <SingleScreenNavigator>
        <ConsentScreen />
      </SingleScreenNavigator>
    );
  return (
    <AccountProvider profile={profile}>
      <MainNavigator />
    </AccountProvider>
  );
}

export function RootNavigator(): ReactNode {
  const { replacementCount } = useData();
  useEffect(() => hideSplashScreen(), []);
  return (
    // The key resets all screen state after a restore or after deleting all data.
    <ErrorBoundary
      key={replacementCount}
      renderFallback={(resetError) => (
        <SingleScreenNavigator>
          <RecoveryScreen cause="crash" onRetry={resetError} />
        </SingleScreenNavigator>
      )}
    >
      <CurrentNavigator />
    </ErrorBoundary>
  );
}
