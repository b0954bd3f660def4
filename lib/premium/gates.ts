import type { AdConsent } from '../account/profile';
import type { CalculationKind } from '../law/calculationResult';

export const FREE_BUDGET_LIMIT = 3;
export const PREMIUM_BUDGET_LIMIT = 30;

export type Feature = CalculationKind | 'scenarios';

const PREMIUM_FEATURES: readonly Feature[] = ['scenarios', 'pay', 'payout'];

export function getBudgetLimit(isPremium: boolean): number {
  return isPremium ? PREMIUM_BUDGET_LIMIT : FREE_BUDGET_LIMIT;
}

export function isFeatureLocked(feature: Feature, isPremium: boolean): boolean {
  return !isPremium && PREMIUM_FEATURES.includes(feature);
}

export function shouldAskForConsent(consent: AdConsent, isPremium: boolean): boolean {
  return !isPremium && consent === 'unset';
}

export function shouldShowAd(state: {
  consent: AdConsent;
  isPremium: boolean;
  isOnline: boolean;
}): boolean {
  return !state.isPremium && state.consent === 'granted' && state.isOnline;
}
