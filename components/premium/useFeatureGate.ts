import { CommonActions, useNavigation } from '@react-navigation/native';

import type { Destination } from '@/components/navigation/routes';
import { isFeatureLocked, type Feature } from '@/lib/premium/gates';
import { usePremium } from '@/providers/PremiumProvider';

interface FeatureGate {
  isLocked: boolean;
  /** Opens `destination`, by way of the paywall if the feature is locked. */
  openDestination: (destination: Destination) => void;
}

export function useFeatureGate(feature: Feature): FeatureGate {
  const navigation = useNavigation();
  const isLocked = isFeatureLocked(feature, usePremium().isPremium);

  function openDestination(destination: Destination): void {
    if (isLocked) navigation.navigate('Paywall', { destination });
    else navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
  }

  return { isLocked, openDestination };
}
