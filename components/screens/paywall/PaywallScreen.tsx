import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { TradeHero } from '@/components/calendar/TradeHero';
import type { ScreenProps } from '@/components/navigation/routes';
import { PremiumOffer } from '@/components/premium/PremiumOffer';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { getYearRange } from '@/lib/calendar/dateRange';
import { getNearestSupportedYear } from '@/lib/calendar/supportedYears';
import { createWorkCalendar } from '@/lib/calendar/workCalendar';
import { calculateEntitlement } from '@/lib/law/entitlement';
import { sumBreaks } from '@/lib/planner/breaks';
import { planYear } from '@/lib/planner/planYear';
import { PREMIUM_BUDGET_LIMIT } from '@/lib/premium/gates';
import { useAccount } from '@/providers/AccountProvider';
import { useLocale } from '@/providers/LanguageProvider';

/** What the year plan makes of a whole year's leave under the user's own terms. */
function SamplePlanHero(): ReactNode {
  const { t } = useLocale();
  const { terms, today } = useAccount();
  const year = getNearestSupportedYear(today);
  const totals = useMemo(() => {
    const entitlement = calculateEntitlement({
      daysPerWeek: terms.workdays.length,
      contractDays: terms.contractDays,
    });
    const budget = Math.min(entitlement.value, PREMIUM_BUDGET_LIMIT);
    return sumBreaks(
      planYear(createWorkCalendar(terms), { ...getYearRange(year), budget, style: 'balanced' })
        .breaks,
    );
  }, [terms, year]);
  return <TradeHero label={t('premium.sample', { year })} trade={totals} />;
}

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  const { destination } = route.params;
  const { t } = useLocale();
  const navigation = useNavigation();

  function leavePaywall(): void {
    if (destination)
      navigation.dispatch(StackActions.replace(destination.name, destination.params));
    else navigation.goBack();
  }

  return (
    <Screen title={t('premium.title')}>
      {destination?.name === 'Calculator' ? (
        <Hero
          label={t(`calculators.${destination.params.kind}.summary`)}
          figure="€"
          headline={t(`calculators.${destination.params.kind}.title`)}
        />
      ) : (
        <SamplePlanHero />
      )}
      <PremiumOffer onContinue={leavePaywall} />
    </Screen>
  );
}
