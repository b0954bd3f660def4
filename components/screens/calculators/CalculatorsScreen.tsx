import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useFeatureGate } from '@/components/premium/useFeatureGate';
import { Chip } from '@/components/ui/Chip';
import { Hero } from '@/components/ui/Hero';
import { Hint } from '@/components/ui/Hint';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getEntitlementDefaults, getProRataDefaults } from '@/lib/account/calculatorDefaults';
import { getPayoutDays } from '@/lib/account/payoutDays';
import { CALCULATION_KINDS, type CalculationKind } from '@/lib/law/calculationResult';
import { calculateEntitlement } from '@/lib/law/entitlement';
import { calculateProRata } from '@/lib/law/proRata';
import { useAccount } from '@/providers/AccountProvider';
import { useRecord } from '@/providers/DataProvider';
import { useLocale } from '@/providers/LanguageProvider';

function CalculatorRow({ kind, figure }: { kind: CalculationKind; figure: string }): ReactNode {
  const { t } = useLocale();
  const { isLocked, openDestination } = useFeatureGate(kind);
  return (
    <ListRow
      title={t(`calculators.${kind}.title`)}
      subtitle={t(`calculators.${kind}.summary`)}
      trailing={
        isLocked ? (
          <Chip icon="lock" label={t('premium.badge')} isHighlighted />
        ) : (
          <Text variant="bodyStrong" color="primary">
            {figure}
          </Text>
        )
      }
      onPress={() => openDestination({ name: 'Calculator', params: { kind } })}
    />
  );
}

export function CalculatorsScreen(): ReactNode {
  const { t, formatNumber, formatMoney } = useLocale();
  const navigation = useNavigation();
  const { account, calendar, profile, terms, today } = useAccount();
  const results = useRecord('results');
  const entitlement = calculateEntitlement(getEntitlementDefaults(profile, today));
  const week = t('calculators.week', { daysPerWeek: terms.workdays.length });
  const lastPay = results.find(({ kind }) => kind === 'pay');

  const figures: Record<CalculationKind, string> = {
    entitlement: t('common.days', { count: entitlement.value }),
    prorata: t('common.days', {
      count: calculateProRata(getProRataDefaults(profile, today)).value,
    }),
    parttime: t('calculators.perWeek', { daysPerWeek: terms.workdays.length }),
    pay: lastPay ? formatMoney(lastPay.output) : '',
    payout: t('common.days', {
      count: getPayoutDays(account, today, calendar).remainingDays,
    }),
  };

  return (
    <Screen title={t('tabs.Calculators')} isRoot>
      <Hero
        label={t('calculators.yourMinimum')}
        figure={formatNumber(entitlement.statutory)}
        unit={t('calculators.daysAYear')}
        detail={week}
      />
      <ListGroup>
        {CALCULATION_KINDS.map((kind) => (
          <CalculatorRow key={kind} kind={kind} figure={figures[kind]} />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="bookmark"
          title={t('results.title')}
          trailing={results.length > 0 && <Chip label={String(results.length)} />}
          onPress={() => navigation.navigate('SavedResults')}
        />
      </ListGroup>
      <Hint>{t('law.notAdvice')}</Hint>
    </Screen>
  );
}
