import type { PropsWithChildren, ReactNode } from 'react';

import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import type { LedgerYear } from '@/lib/account/ledgerYear';
import { useLocale } from '@/providers/LanguageProvider';

import { BalanceMeter } from './BalanceMeter';

interface Props extends PropsWithChildren {
  ledgerYear: LedgerYear;
  actions?: ReactNode;
}

/** The days left, the meter and the sum that yields them. */
export function BalanceHero({ ledgerYear, actions, children }: Props): ReactNode {
  const { t, formatNumber } = useLocale();
  const { year, entitlement, carriedOver, adjustment, taken, planned, lapsed, remaining } =
    ledgerYear;
  const sumLines = [
    t('account.sum.credits', { entitlement, carriedOver }),
    adjustment !== 0 &&
      t('account.sum.adjustment', { sign: adjustment < 0 ? '−' : '+', days: Math.abs(adjustment) }),
    t('account.sum.debits', { taken, planned }),
    lapsed > 0 && t('account.sum.lapsed', { days: lapsed }),
  ];

  return (
    <Hero
      label={t('account.title', { year })}
      figure={formatNumber(remaining)}
      unit={t('account.daysLeft', { count: remaining })}
      actions={actions}
    >
      <BalanceMeter ledgerYear={ledgerYear} />
      <Text variant="small" color="onHeroMuted">
        {sumLines.filter(Boolean).join('\n')}
      </Text>
      {children}
    </Hero>
  );
}
